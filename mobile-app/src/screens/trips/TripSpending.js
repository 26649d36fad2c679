import { spendingOn } from '@pahiya/core/trips';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { PAYMENT_ICONS } from '../../components/trips/placeIcons';
import useFormat from '../../hooks/useFormat';
import { useLinkedRecords, useTables } from '../../hooks/useRecords';
import TripFuelButton from '../expenses/TripFuelButton';
import { paymentKind } from './wording';

const FORM_OF = { toll: 'ExpenseForm', fuel: 'FuelForm', food: 'TripBillForm', stay: 'TripBillForm' };

/** What was really paid on a trip, and the ways to add to it. */
export default function TripSpending({ trip }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const navigation = useNavigation();
  const tables = useTables();
  const { payments, totalInr } = spendingOn([trip], tables);
  // TripFuelButton has a row of its own for this one.
  const firstFuel = useLinkedRecords('expense', 'tripId', trip.id).find(({ category }) => category === 'fuel');
  const others = payments.filter((payment) => payment !== firstFuel);
  const kindName = (category) => paymentKind(t, category, tables.vehicle?.get(trip.vehicleId)?.fuelType);

  return (
    <>
      <SectionTitle title={t('bills.heading')}>
        {totalInr > 0 && (
          <Text testID="trip-spent" variant="heading">
            {format.inr(totalInr)}
          </Text>
        )}
      </SectionTitle>
      {others.length > 0 && (
        <RowCard>
          {others.map(({ id, category, note, amountInr }) => (
            <ListRow
              key={id}
              icon={PAYMENT_ICONS[category] ?? PAYMENT_ICONS.other}
              title={kindName(category)}
              subtitle={note}
              trailing={<Text variant="strong">{format.inr(amountInr)}</Text>}
              onPress={() => navigation.navigate(tables.tripBill?.has(id) ? 'TripBillForm' : 'ExpenseForm', { id })}
            />
          ))}
        </RowCard>
      )}
      <TripFuelButton trip={trip} />
      <Row wrap gap="xs">
        {Object.entries(FORM_OF).map(([category, screen]) => (
          <Chip
            key={category}
            icon={Plus}
            label={kindName(category)}
            aria-label={t('bills.addKind', { kind: kindName(category) })}
            onPress={() => navigation.navigate(screen, { tripId: trip.id, category })}
          />
        ))}
      </Row>
    </>
  );
}
