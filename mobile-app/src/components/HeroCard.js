import { View } from 'react-native';
import { makeStyles, radius, Scheme, space } from '../theme';

/** A screen's one dark card. What is inside takes the dark colours. */
export default function HeroCard({ children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, style]}>
      <Scheme value="dark">{children}</Scheme>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  hero: { gap: space.md, padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.hero },
}));
