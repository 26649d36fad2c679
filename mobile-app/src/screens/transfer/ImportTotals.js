import { fuelOf, isFill } from '@pahiya/core/expenses';
import { FUEL_TYPES } from '@pahiya/core/fuel';
import { mileageAfterImport, tallyOf } from '@pahiya/core/logbooks';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useImportWords from '../../hooks/transfer/useImportWords';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';
import { counted } from '../../libs/transfer/counted';

/** The odometer and the mileage that follow: the quickest check that a file was read rightly. */
function Outcome({ plan, tables }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const today = useToday();
  const [{ vehicleId, odometer }] = plan.vehicles;
  const { fromKm, toKm } = odometer;
  const { fills, mileage, quantities } = useMemo(() => {
    const vehicle = tables.vehicle.get(vehicleId);
    const added = plan.expenses.filter(isFill);
    const quantityOf = (fuel) =>
      added.reduce((sum, fill) => sum + (fuelOf(fill, vehicle) === fuel ? fill.quantity : 0), 0);
    return {
      fills: added.length,
      mileage: mileageAfterImport(plan.vehicles[0], tables, today),
      quantities: FUEL_TYPES.map((fuel) => [quantityOf(fuel), fuel]).filter(([quantity]) => quantity),
    };
  }, [plan, tables, today, vehicleId]);

  return (
    <>
      {toKm > 0 && (fills > 0 || toKm !== fromKm) && (
        <Row align="flex-start">
          <Figure
            grow
            label={t('import.odometer')}
            value={format.distance(toKm, 0)}
            note={fromKm > 0 && fromKm !== toKm && t('import.odometerWas', { distance: format.distance(fromKm, 0) })}
          />
          {mileage.kind !== 'none' && (
            <Figure
              grow
              label={t('import.mileage')}
              value={format.mileage(mileage.kmPerUnit, mileage.fuel)}
              note={mileage.kind === 'estimate' && t('import.estimate')}
            />
          )}
        </Row>
      )}
      {quantities.length > 0 && (
        <Text variant="small" color="quiet">
          {[t('import.fills', counted(fills)), ...quantities.map((bought) => format.quantity(...bought))].join(' · ')}
        </Text>
      )}
    </>
  );
}

/** What the ticked rows come to. `tables` are those from before the import, and `wording` is 'willAdd' or 'added'. */
export default function ImportTotals({ rows, plan, tables, wording }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const { kindName } = useImportWords();
  const { ticked, from, to, vehicleIds, spentInr, apart } = useMemo(() => tallyOf(rows), [rows]);
  const vehicle = vehicleIds.map((id) => tables.vehicle.get(id)?.model).join(', ');
  const notes = [
    from === to ? format.fullDate(from) : t('import.period', { from: format.fullDate(from), to: format.fullDate(to) }),
    ticked < rows.length && t('import.skipped', counted(rows.length - ticked)),
  ];
  return (
    <HeroCard>
      <Figure
        size="figure"
        label={t(`import.${wording}`, { vehicle })}
        value={spentInr ? format.inr(spentInr) : t('import.entries', counted(ticked))}
        note={notes.filter(Boolean).join(' · ')}
      />
      {apart.length > 0 && (
        <Row align="flex-start">
          {apart.map(({ kind, amountInr }) => (
            <Figure key={kind} grow label={kindName(kind)} value={format.inr(amountInr)} />
          ))}
        </Row>
      )}
      {plan?.vehicles.length === 1 && <Outcome plan={plan} tables={tables} />}
    </HeroCard>
  );
}
