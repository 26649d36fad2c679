import Screen from '../Screen';
import NoVehicles from './NoVehicles';

/** Stands in for a screen that is of no use until the garage has a vehicle. */
export default function NoVehiclesScreen({ title }) {
  return (
    <Screen title={title}>
      <NoVehicles />
    </Screen>
  );
}
