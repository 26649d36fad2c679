import { StyleSheet } from 'react-native';
import { radius, TARGET } from '../theme';
import Dot from './Dot';
import Icon from './Icon';
import Tappable from './Tappable';

export default function IconButton({ icon, label, color, filled, dot, ...props }) {
  return (
    <Tappable aria-label={label} style={styles.button} {...props}>
      <Icon icon={icon} color={color} filled={filled} size={22} />
      {Boolean(dot) && <Dot style={styles.dot} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  dot: { top: 8, right: 9 },
});
