import CircleDot from 'lucide-react-native/icons/circle-dot';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';

/** With no `icon`, as for a category that only a later release knows, it draws a plain one. */
function Icon({ icon: Glyph = CircleDot, color = 'text', size = 20, filled }) {
  const stroke = useColors()[color];
  return <Glyph aria-hidden color={stroke} size={size} fill={filled ? stroke : 'none'} style={styles.icon} />;
}

// A browser lays a drawing out as a View only when told to.
const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } });

export default memo(Icon);
