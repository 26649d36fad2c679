import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { TARGET, useColors } from '../../theme';

/** A slider whose `value` runs from 0 to 1. */
export default function Scrubber({ label, value, onChange }) {
  const { action, fieldBorder } = useColors();
  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={action}
      maximumTrackTintColor={fieldBorder}
      thumbTintColor={action}
      style={styles.scrubber}
    />
  );
}

const styles = StyleSheet.create({ scrubber: { flex: 1, height: TARGET } });
