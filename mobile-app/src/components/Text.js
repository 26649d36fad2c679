import { Text as NativeText } from 'react-native';
import { styleCache, TYPE, useColors } from '../theme';

const styleOf = styleCache((variant, color, textAlign, grow) => ({
  ...TYPE[variant],
  color,
  textAlign,
  minWidth: 0,
  ...(grow ? { flex: 1 } : { flexShrink: 1 }),
}));

/** `variant` is a key of TYPE and `color` a role in the palette. `grow` takes the room left in a row. */
export default function Text({ variant = 'body', color = 'text', align, grow, style, ...props }) {
  const own = styleOf(variant, useColors()[color], align, grow);
  return <NativeText maxFontSizeMultiplier={1.6} style={[own, style]} {...props} />;
}
