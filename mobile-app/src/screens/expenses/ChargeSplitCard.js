import { chargeSplit, datedIn, fuelOf, isFill } from '@pahiya/core/expenses';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { useFocusedTables } from '../../hooks/useRecords';

/** What a month's charging cost at home and in public, and what came free. It shows only if there was any. */
export default function ChargeSplitCard({ entries, month }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const { vehicle } = useFocusedTables();
  const isCharge = (entry) => isFill(entry) && fuelOf(entry, vehicle.get(entry.vehicleId) ?? {}) === 'electric';
  const split = chargeSplit(datedIn(month, entries).filter(isCharge));
  if (split.every(({ kind }) => kind === 'unsaid')) return null;

  return (
    <Card testID="charge-split">
      <Text variant="label" color="quiet">
        {t('charge.split', { month: format.monthName(month) })}
      </Text>
      {split.map(({ kind, amountInr, quantity }) => (
        <Row key={kind} wrap>
          <Text grow>{t(`charge.kinds.${kind}`)}</Text>
          {quantity !== null && <Text color="quiet">{format.quantity(quantity, 'electric')}</Text>}
          <Text variant="strong" align="right" style={styles.amount}>
            {format.inr(amountInr)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { minWidth: 72 } });
