import Chip from '../../components/Chip';
import Row from '../../components/Row';
import { useFormState } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';

const SMALL_BATTERY = [20, 30, 50, 100];
const SMALL_TANK = [100, 200, 300, 500];
const LARGE_TANK = [200, 500, 1000, 2000];

/** The round sums that people ask for at a pump. */
export default function QuickAmounts({ form, vehicle }) {
  const format = useFormat();
  const small = vehicle.fuelType === 'electric' ? SMALL_BATTERY : SMALL_TANK;
  const amounts = vehicle.type === 'car' ? LARGE_TANK : small;
  const { show } = format.inputs.amount;
  const picked = useFormState(form, ({ values }) => amounts.find((amount) => show(amount) === values.amountInr));
  return (
    <Row gap="xs" wrap>
      {amounts.map((amount) => (
        <Chip
          key={amount}
          grow
          label={format.inr(amount)}
          selected={amount === picked}
          onPress={() => form.api.setFieldValue('amountInr', show(amount))}
        />
      ))}
    </Row>
  );
}
