import { fuelsBoughtBy } from '@pahiya/core/fuel';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Text from '../../components/Text';
import VehiclePicker from '../../components/garage/VehiclePicker';
import useFormat from '../../hooks/useFormat';
import ImportQuestion from './ImportQuestion';
import ImportTotals from './ImportTotals';
import SkippedRows from './SkippedRows';
import { counted } from './counted';

export default function ImportPreview({ importing: { file, logbook, plan, choose, answer }, vehicle, onVehicle }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const isForeign = ({ fuelType }) => fuelType && !fuelsBoughtBy(vehicle.fuelType).includes(fuelType);
  const foreignFuel = plan?.expenses.find(isForeign)?.fuelType;
  const hasNew = plan?.groups.length > 0;

  return (
    <>
      <RowCard>
        <ListRow
          icon={FileSpreadsheet}
          title={file.name}
          subtitle={t(`import.formats.${logbook.format}`)}
          trailing={
            <Button
              kind="link"
              label={t('import.change')}
              aria-label={t('import.another')}
              onPress={() => void choose()}
            />
          }
        />
        <ListRow title={t('import.into')} trailing={<VehiclePicker value={vehicle.id} onChange={onVehicle} />} />
      </RowCard>
      {logbook.asked.map((question) => (
        <ImportQuestion
          key={question.id}
          question={question}
          value={file.answers[question.id]}
          onChange={(value) => answer(question.id, value)}
        />
      ))}
      {Boolean(foreignFuel) && (
        <Banner message={t('import.otherFuel', { fuel: t(`fuelTypes.${foreignFuel}`), vehicle: vehicle.model })} />
      )}
      {hasNew && plan.highestKm > plan.odometer.toKm && (
        <Banner
          message={t('import.higherReading', {
            highest: format.distance(plan.highestKm, 0),
            latest: format.distance(plan.odometer.toKm, 0),
          })}
        />
      )}
      {plan?.alreadyThere > 0 && (
        <Banner
          tone="good"
          title={!hasNew && t('import.nothingNew')}
          message={t('import.alreadyThere', counted(plan.alreadyThere))}
        />
      )}
      {plan && !hasNew && !plan.alreadyThere && (
        <Banner title={t('import.nothing.title')} message={t('import.nothing.message')} />
      )}
      {hasNew && <ImportTotals plan={plan} vehicle={vehicle} label={t('import.willAdd')} />}
      {plan && logbook.unusedColumns.length > 0 && (
        <Text variant="small" color="quiet" numberOfLines={4}>
          {t('import.unusedColumns', { columns: logbook.unusedColumns.join(', ') })}
        </Text>
      )}
      {plan?.skipped.length > 0 && <SkippedRows rows={plan.skipped} />}
    </>
  );
}
