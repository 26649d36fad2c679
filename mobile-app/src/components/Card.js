import { View } from 'react-native';
import { BORDER, makeStyles, radius, space } from '../theme';
import Tappable from './Tappable';

export default function Card({ style, ...props }) {
  const styles = useStyles();
  const Frame = props.onPress ? Tappable : View;
  return <Frame style={[styles.card, style]} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: BORDER,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
