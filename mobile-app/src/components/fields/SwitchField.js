import RowCard from '../RowCard';
import FieldFrame from './FieldFrame';
import SwitchRow from './SwitchRow';

export default function SwitchField({ ref, error, ...props }) {
  return (
    <FieldFrame ref={ref} error={error}>
      <RowCard>
        <SwitchRow {...props} />
      </RowCard>
    </FieldFrame>
  );
}
