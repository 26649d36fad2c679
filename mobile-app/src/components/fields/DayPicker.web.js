import { isDay } from '@pahiya/core/dates';
import { useState } from 'react';
import { View } from 'react-native';
import useFieldStyles from '../../hooks/useFieldStyles';
import { useScheme } from '../../theme';

// The browser's own date input lies unseen over the field, and takes its taps and keys.
const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

export default function DayPicker({ label, value, onChange, min, max, style, children }) {
  const field = useFieldStyles();
  const colorScheme = useScheme();
  // What is typed while focused, which passes through years such as 0020 on its way to 2027.
  const [typed, setTyped] = useState(null);

  function change({ target }) {
    setTyped(target.value);
    if (isDay(target.value)) onChange(target.value);
  }

  return (
    <View style={[style, typed !== null && field.focused]}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={typed ?? value ?? ''}
        min={min}
        max={max}
        style={{ ...COVER, colorScheme }}
        onChange={change}
        onFocus={() => setTyped(value ?? '')}
        onBlur={() => setTyped(null)}
        onClick={({ target }) => target.showPicker()}
      />
    </View>
  );
}
