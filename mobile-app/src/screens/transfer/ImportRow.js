import { kindsFor, quoteOf } from '@pahiya/core/logbooks';
import { formatPlate } from '@pahiya/core/vehicles';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Minus from 'lucide-react-native/icons/minus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useImportWords from '../../hooks/transfer/useImportWords';
import useFormat from '../../hooks/useFormat';
import { space } from '../../theme';

const WIDTH_FOR_ONE_LINE = 380;

/** One row of a file, with its tick and its kind. `vehicle` is named where it `namesVehicle`. */
export default function ImportRow({ row, vehicle, namesVehicle, onTick, onKind }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const { kindName } = useImportWords();
  const { width, fontScale } = useWindowDimensions();
  const { kind, reason, date, amountInr, quantity, odometerKm } = row;
  const why = reason && t(`import.reasons.${reason}`, { value: row.value, plate: row.plate && formatPlate(row.plate) });
  if (!kindsFor(row).length) {
    const quote = t('import.line', { line: row.source.line, text: quoteOf(row) });
    return <ListRow leading={<Icon icon={Minus} color="quiet" />} title={why} subtitle={quote} />;
  }

  const fuel = row.fuelType ?? vehicle.fuelType;
  const bought = kind === 'fuel' && quantity && `${t(`fuelTypes.${fuel}`)}, ${format.quantity(quantity, fuel)}`;
  const title = bought || row.label || row.note || row.place || kindName(kind ?? 'other');
  const details = [
    format.date(date),
    namesVehicle && !reason && vehicle.model,
    odometerKm && format.distance(odometerKm, 0),
    why || (row.isGuess && t('import.guess')),
    row.note !== title && row.note?.slice(0, 60),
  ];
  return (
    <Row>
      <Stack grow>
        <ListRow
          role="checkbox"
          aria-checked={!reason}
          leading={<Icon icon={reason ? Square : SquareCheck} color={reason ? 'quiet' : 'link'} />}
          title={title}
          subtitle={details.filter(Boolean).join(' · ')}
          trailing={null}
          onPress={onTick}
        />
      </Stack>
      <View style={width < WIDTH_FOR_ONE_LINE * fontScale ? styles.stacked : styles.inLine}>
        {!reason && (
          <Chip
            aria-label={`${title}: ${kindName(kind)}`}
            label={kindName(kind)}
            trailingIcon={ChevronDown}
            onPress={onKind}
          />
        )}
        {amountInr > 0 && (
          <Text variant="name" color={reason ? 'quiet' : 'text'}>
            {format.inr(amountInr)}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', paddingVertical: space.xs },
});
