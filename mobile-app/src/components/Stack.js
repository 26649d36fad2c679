import { View } from 'react-native';
import { space } from '../theme';

/** Children one under another. `gap` is a key of the space scale. */
export default function Stack({ gap = 'md', align, grow, style, ...props }) {
  return (
    <View
      style={[{ rowGap: space[gap], columnGap: space[gap], alignItems: align }, grow && { flex: 1 }, style]}
      {...props}
    />
  );
}
