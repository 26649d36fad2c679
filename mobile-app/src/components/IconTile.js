import { StyleSheet, View } from 'react-native';
import { TINT_OF, useColors } from '../theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'link', size = 40 }) {
  const tile = { width: size, height: size, borderRadius: size / 4, backgroundColor: useColors()[TINT_OF[tone]] };
  return (
    <View style={[styles.tile, tile]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
