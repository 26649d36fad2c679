import { useNavigation, useRoute } from '@react-navigation/native';
import Loading from '../../components/Loading';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import VehiclePicker from '../../components/garage/VehiclePicker';
import { useFuelPrices } from '../../hooks/useFuelPrice';
import { useRecord, useVehicles } from '../../hooks/useRecords';

/** Gives a new trip's form (`as`) the route's `vehicle` and `tourId` and its Screen's `frame`, once prices are read. */
export default function NewTripFrame({ as: Form, title }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { isPending } = useFuelPrices();
  const vehicles = useVehicles();
  const tour = useRecord('tour', params?.tourId);
  const vehicle = vehicles.find(({ id }) => id === params?.vehicleId) ?? vehicles[0];
  if (!vehicle) return <NoVehiclesScreen title={title} />;
  const actions = <VehiclePicker value={vehicle.id} onChange={(vehicleId) => navigation.setParams({ vehicleId })} />;
  return isPending ? <Loading /> : <Form vehicle={vehicle} tourId={tour?.id} frame={{ title, actions }} />;
}
