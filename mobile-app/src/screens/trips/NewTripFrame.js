import { useNavigation, useRoute } from '@react-navigation/native';
import Loading from '../../components/Loading';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import VehiclePicker from '../../components/garage/VehiclePicker';
import { useFuelPrice } from '../../hooks/useFuelPrice';
import { useVehicles } from '../../hooks/useRecords';

function WithPrice({ as: Form, title, vehicle }) {
  const navigation = useNavigation();
  const price = useFuelPrice(vehicle.fuelType);
  const actions = <VehiclePicker value={vehicle.id} onChange={(vehicleId) => navigation.setParams({ vehicleId })} />;
  return price.isPending ? <Loading /> : <Form vehicle={vehicle} price={price} frame={{ title, actions }} />;
}

/** Gives a new trip's form (`as`) its `vehicle` from the route, its fuel `price`, and the `frame` for its Screen. */
export default function NewTripFrame(props) {
  const { params } = useRoute();
  const vehicles = useVehicles();
  const vehicle = vehicles.find(({ id }) => id === params?.vehicleId) ?? vehicles[0];
  if (vehicle) return <WithPrice vehicle={vehicle} {...props} />;
  return <NoVehiclesScreen title={props.title} />;
}
