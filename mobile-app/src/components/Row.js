import { styleCache } from '../theme';
import Stack from './Stack';

const styleOf = styleCache((between, wrap) => ({
  flexDirection: 'row',
  flexWrap: wrap ? 'wrap' : 'nowrap',
  justifyContent: between ? 'space-between' : undefined,
}));

/** Children side by side. `between` pushes them apart. */
export default function Row({ gap = 'sm', align = 'center', between, wrap, style, ...props }) {
  return <Stack gap={gap} align={align} style={[styleOf(between, wrap), style]} {...props} />;
}
