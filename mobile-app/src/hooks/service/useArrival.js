import { readingsIn } from '@pahiya/core/maintenance';
import { expectedArrival } from '@pahiya/core/reminders';
import { useMemo } from 'react';
import { useTables } from '../useRecords';
import useToday from '../useToday';

/** About when a vehicle will have gone `kmLeft` further (see `expectedArrival`). Null if `kmLeft` is. */
export default function useArrival(vehicle, kmLeft) {
  const tables = useTables();
  const today = useToday();
  const id = vehicle?.id;
  const isWanted = kmLeft !== null && tables.vehicle.has(id);
  const readings = useMemo(() => (isWanted ? readingsIn(tables, id) : null), [isWanted, tables, id]);
  return readings && expectedArrival(vehicle, readings, kmLeft, today);
}
