import Plus from 'lucide-react-native/icons/plus';
import { BORDER, makeStyles, radius, space } from '../theme';
import Icon from './Icon';
import Tappable from './Tappable';

/** The room that scrolling content leaves at its foot, so that nothing stays under the button. */
export const FLOATING_CLEARANCE = 88;

/** It `isQuiet` on a screen whose one orange action is something else. */
export default function FloatingButton({ icon = Plus, label, isQuiet, onPress }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, isQuiet ? styles.quiet : styles.main]}>
      <Icon icon={icon} color={isQuiet ? 'link' : 'onAction'} size={26} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  main: { backgroundColor: colors.action, boxShadow: `0 5px 12px ${colors.glow}` },
  quiet: { backgroundColor: colors.card, borderWidth: BORDER, borderColor: colors.outline },
}));
