import { Text as NativeText } from 'react-native';
import { TYPE, useColors } from '../theme';

/** `variant` is a key of TYPE and `color` a role in the palette. `grow` takes the room left in a row. */
export default function Text({ variant = 'body', color = 'text', align, grow, style, ...props }) {
  const own = { color: useColors()[color], textAlign: align, minWidth: 0, ...(grow ? { flex: 1 } : { flexShrink: 1 }) };
  return <NativeText maxFontSizeMultiplier={1.6} style={[TYPE[variant], own, style]} {...props} />;
}
