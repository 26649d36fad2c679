import { vehicleName } from '@pahiya/core/vehicles';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import useReminderWords from '../../hooks/service/useReminderWords';
import { iconOf } from './looks';

/** Which job or paper of which vehicle a form is about. */
export default function SubjectCard({ type, title, vehicle, note }) {
  const subtitle = [vehicle && vehicleName(vehicle), note].filter(Boolean).join(' · ');
  return (
    <RowCard>
      <ListRow icon={iconOf(type)} title={useReminderWords().name({ type, title })} subtitle={subtitle} />
    </RowCard>
  );
}
