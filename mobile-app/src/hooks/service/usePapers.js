import { PAPER_TYPES, typesFor } from '@pahiya/core/service';
import useAgenda from './useAgenda';

/** A vehicle's `papers` from the agenda, in a fixed order, and the types that it needs but is `missing`. */
export default function usePapers(vehicle) {
  const own = useAgenda().filter(({ vehicleId }) => vehicleId === vehicle.id);
  const ofType = (type) => own.filter((item) => item.type === type);
  return {
    papers: PAPER_TYPES.flatMap(ofType),
    missing: typesFor(vehicle, PAPER_TYPES).filter((type) => !ofType(type).length),
  };
}
