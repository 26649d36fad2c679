import { View } from 'react-native';
import { makeStyles, radius, TARGET } from '../theme';
import Icon from './Icon';
import Tappable from './Tappable';

export default function IconButton({ icon, label, color, filled, dot, ...props }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={styles.button} {...props}>
      <Icon icon={icon} color={color} filled={filled} size={22} />
      {Boolean(dot) && <View style={styles.dot} />}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.bad,
  },
}));
