import Badge from '../../components/Badge';

export default function PlaceName({ place: { state, city, isListed = true } }) {
  return (
    <>
      <div className="font-semibold">
        {city || state} {!isListed && <Badge tone="due">Not in our list: check the spelling</Badge>}
      </div>
      <div className="text-xs text-quiet">{city ? state : 'Whole state'}</div>
    </>
  );
}
