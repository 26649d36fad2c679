import { compareDates } from '@pahiya/core/dates';
import Route from 'lucide-react-native/icons/route';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { useLoggerName } from '../../hooks/sharing/usePeople';
import useFormat from '../../hooks/useFormat';
import { useLinkedRecords } from '../../hooks/useRecords';

const MOST_LISTED = 5;

/** The latest trips as everyone sees them, which explains what has moved the odometer. */
export default function RecentDrives({ vehicleId }) {
  const { t } = useTranslation('sharing');
  const format = useFormat();
  const loggerName = useLoggerName();
  const drives = useLinkedRecords('drive', 'vehicleId', vehicleId);
  const latest = useMemo(
    () => [...drives].sort((a, b) => compareDates(b.startedAt, a.startedAt)).slice(0, MOST_LISTED),
    [drives],
  );
  if (!latest.length) return null;
  return (
    <>
      <SectionTitle title={t('members.drives')} />
      <RowCard>
        {latest.map((drive) => (
          <ListRow
            key={drive.id}
            icon={Route}
            title={loggerName(drive)}
            subtitle={format.day(drive.date)}
            trailing={<Text variant="name">{format.distance(drive.distanceKm)}</Text>}
          />
        ))}
      </RowCard>
    </>
  );
}
