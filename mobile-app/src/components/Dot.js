import { View } from 'react-native';
import { makeStyles, radius } from '../theme';

/** Marks an icon that has something new behind it. `style` places it. */
export default function Dot({ style, ...props }) {
  return <View style={[useStyles().dot, style]} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  dot: { position: 'absolute', width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.bad },
}));
