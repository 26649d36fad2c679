import { useNavigation } from '@react-navigation/native';
import useLimit from './useLimit';

/** Opens the Vehicle Form, or Premium if the garage is full. */
export default function useAddVehicle() {
  const navigation = useNavigation();
  const hasRoom = useLimit('vehicle');
  return () => {
    if (hasRoom({ next: 'VehicleForm' })) navigation.navigate('VehicleForm');
  };
}
