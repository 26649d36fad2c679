import { isMeterChange } from '@pahiya/core/odometer';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { useLoggerName } from '../../hooks/sharing/usePeople';
import useFormat from '../../hooks/useFormat';
import { useTables } from '../../hooks/useRecords';

/** Where a reading was typed, which is also where it is corrected. */
function originOf({ id, source }, tables) {
  if (tables.maintenanceEvent?.has(id)) return { kind: 'service', icon: Wrench, screen: 'MaintenanceForm', id };
  if (!tables.reading?.has(id)) return { kind: 'fill', icon: Fuel, screen: 'ExpenseForm', id };
  if (tables.trip?.has(source.tripId)) return { kind: 'trip', icon: Route, screen: 'TripForm', id: source.tripId };
  if (isMeterChange(source)) return { kind: 'meter', icon: ArrowLeftRight, screen: 'MeterForm', id };
  return { kind: 'typed', icon: Gauge, screen: 'ReadingForm', id };
}

export default function ReadingRow({ reading, isSlip }) {
  const { t } = useTranslation('odometer');
  const navigation = useNavigation();
  const format = useFormat();
  const tables = useTables();
  const logger = useLoggerName()(reading.source);
  const { kind, icon, screen, id } = originOf(reading, tables);
  const origin = t(`origins.${kind}`, {
    context: tables.vehicle.get(reading.source.vehicleId)?.fuelType,
    km: format.distance(reading.oldMeterKm ?? 0, 0),
  });
  const mark = reading.isHistory ? t('history.notCounted') : isSlip && t('history.slip');
  return (
    <ListRow
      testID="reading"
      icon={icon}
      title={format.distance(reading.km, 0)}
      subtitle={[format.day(reading.date), origin, logger].filter(Boolean).join(' · ')}
      trailing={mark ? <Badge tone="due" label={mark} /> : undefined}
      onPress={() => navigation.navigate(screen, { id })}
    />
  );
}
