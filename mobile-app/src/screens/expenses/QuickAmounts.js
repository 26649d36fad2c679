import Chip from '../../components/Chip';
import Row from '../../components/Row';
import useFormat from '../../hooks/useFormat';

const SMALL_BATTERY = [20, 30, 50, 100];
const SMALL_TANK = [100, 200, 300, 500];
const LARGE_TANK = [200, 500, 1000, 2000];

/** The round sums that people ask for at a pump. */
export default function QuickAmounts({ vehicle, value, onChange }) {
  const format = useFormat();
  const small = vehicle.fuelType === 'electric' ? SMALL_BATTERY : SMALL_TANK;
  return (
    <Row gap="xs" wrap>
      {(vehicle.type === 'car' ? LARGE_TANK : small).map((amount) => (
        <Chip
          key={amount}
          grow
          label={format.inr(amount)}
          selected={amount === value}
          onPress={() => onChange(amount)}
        />
      ))}
    </Row>
  );
}
