import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { space, TARGET } from '../../theme';

export default function CountButton({ icon, label, count, isOn, onPress }) {
  const number = useFormat().number(count);
  const color = isOn ? 'bad' : 'quiet';
  return (
    <Tappable aria-label={`${label}, ${number}`} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color={color} filled={isOn} />
      <Text variant="strong" color={color}>
        {number}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TARGET + space.md, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
