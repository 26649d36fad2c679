import useTripKeeper from '../../hooks/trips/useTripKeeper';

export default function TripHost() {
  useTripKeeper();
  return null;
}
