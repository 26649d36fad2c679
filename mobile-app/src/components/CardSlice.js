import { View } from 'react-native';
import { BORDER, makeStyles, radius, space } from '../theme';

/** One row's part of a white card, so that a long list can look like one card and still be recycled. */
export default function CardSlice({ first, last, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <View style={styles.rule} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slice: {
    paddingHorizontal: space.md,
    borderLeftWidth: BORDER,
    borderRightWidth: BORDER,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: BORDER, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { borderBottomWidth: BORDER, borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  rule: { height: 1, backgroundColor: colors.hairline },
}));
