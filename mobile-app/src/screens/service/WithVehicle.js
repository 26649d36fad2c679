import GoneScreen from '../../components/GoneScreen';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import { useVehicles } from '../../hooks/useRecords';

/** Draws `children(vehicle)` for the vehicle named, or else the default one; or says that there is none. */
export default function WithVehicle({ id, title, children }) {
  const vehicle = useVehicles().find((one) => !id || one.id === id);
  if (vehicle) return children(vehicle);
  if (id) return <GoneScreen />;
  return <NoVehiclesScreen title={title} />;
}
