import CircleDot from 'lucide-react-native/icons/circle-dot';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';

/** With no `icon`, as for a category that only a later release knows, it draws a plain one. */
function Icon({ icon: Glyph = CircleDot, color = 'text', size = 20, filled }) {
  const stroke = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={stroke} size={size} fill={filled ? stroke : 'none'} />
    </View>
  );
}

export default memo(Icon);
