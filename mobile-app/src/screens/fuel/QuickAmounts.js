import Chip from '../../components/Chip';
import Row from '../../components/Row';
import useFormat from '../../hooks/useFormat';

const SMALL_TANK = [100, 200, 300, 500];
const LARGE_TANK = [200, 500, 1000, 2000];

/** The round sums that people ask for at a pump. */
export default function QuickAmounts({ vehicle, value, onChange }) {
  const format = useFormat();
  return (
    <Row gap="xs" wrap>
      {(vehicle.type === 'car' ? LARGE_TANK : SMALL_TANK).map((amount) => (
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
