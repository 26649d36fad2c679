import { View } from 'react-native';
import { space, styleCache } from '../theme';

const styleOf = styleCache((gap, alignItems, grow) => ({
  rowGap: space[gap],
  columnGap: space[gap],
  alignItems,
  flex: grow ? 1 : undefined,
}));

/** Children one under another. `gap` is a key of the space scale. */
export default function Stack({ gap = 'md', align, grow, style, ...props }) {
  return <View style={[styleOf(gap, align, grow), style]} {...props} />;
}
