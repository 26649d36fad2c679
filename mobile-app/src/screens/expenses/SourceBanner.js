import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useRecord } from '../../hooks/useRecords';

function sourceOf({ maintenanceId, buildEntryId }, trip) {
  if (maintenanceId) return { kind: 'service', screen: 'MaintenanceForm', id: maintenanceId };
  if (buildEntryId) return { kind: 'build', screen: 'BuildEntryForm', id: buildEntryId };
  return { kind: 'trip', screen: 'TripDetail', id: trip?.id };
}

/** Says that an expense came from a service, a build entry or a trip, and what follows from that. */
export default function SourceBanner({ expense }) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { kind, screen, id } = sourceOf(expense, useRecord('trip', expense.tripId));
  // It takes this form's place, which would otherwise go on showing an amount that was changed there.
  const open = () => navigation.replace(screen, { id });
  return (
    <Banner tone="link" message={t(`source.${kind}.message`)}>
      {Boolean(id) && <Button small kind="outline" label={t(`source.${kind}.open`)} onPress={open} />}
    </Banner>
  );
}
