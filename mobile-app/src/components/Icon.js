import { View } from 'react-native';
import { useColors } from '../theme';

export default function Icon({ icon: Glyph, color = 'text', size = 20, filled }) {
  const stroke = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={stroke} size={size} fill={filled ? stroke : 'none'} />
    </View>
  );
}
