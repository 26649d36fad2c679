import { formatPlate, plateKindOf } from '@pahiya/core/vehicles';
import { StyleSheet, View } from 'react-native';
import { BORDER, useColors } from '../../theme';
import Text from '../Text';

export default function Plate({ vehicle }) {
  const [backgroundColor, color] = useColors().plates[plateKindOf(vehicle)];
  if (!vehicle.plate) return null;
  return (
    <View style={[styles.plate, { backgroundColor, borderColor: color }]}>
      <Text variant="name" style={[styles.lettering, { color }]}>
        {formatPlate(vehicle.plate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignSelf: 'flex-start', paddingHorizontal: 6, borderRadius: 6, borderWidth: BORDER },
  lettering: { fontSize: 14, lineHeight: 19, letterSpacing: 0.4 },
});
