import GoneScreen from '../../components/GoneScreen';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import { useAllVehicles } from '../../hooks/useRecords';

/** Draws `children(vehicle)` for the vehicle named, or else the default one; or says that there is none. */
export default function WithVehicle({ id, title, children }) {
  const vehicle = useAllVehicles().find((one) => (id ? one.id === id : !one.soldOn));
  if (vehicle) return children(vehicle);
  if (id) return <GoneScreen />;
  return <NoVehiclesScreen title={title} />;
}
