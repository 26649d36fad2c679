import RowCard from '../RowCard';
import FieldFrame from './FieldFrame';
import SwitchRow from './SwitchRow';

export default function SwitchField({ error, ...props }) {
  return (
    <FieldFrame error={error}>
      <RowCard>
        <SwitchRow {...props} />
      </RowCard>
    </FieldFrame>
  );
}
