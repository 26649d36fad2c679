import { expectedArrival, readingsIn } from '@pahiya/core/service';
import { useMemo } from 'react';
import { useTables } from '../useRecords';
import useToday from '../useToday';

/** About when a vehicle will have gone `kmLeft` further (see `expectedArrival`). Null if `kmLeft` is. */
export default function useArrival(vehicle, kmLeft) {
  const [tables, today] = [useTables(), useToday()];
  const isWanted = kmLeft !== null && tables.vehicle.has(vehicle.id);
  const readings = useMemo(() => (isWanted ? readingsIn(tables, vehicle.id) : null), [isWanted, tables, vehicle.id]);
  return readings && expectedArrival(vehicle, readings, kmLeft, today);
}
