import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { categoryTotals, fuelOf } from '@pahiya/core/expenses';
import { FUEL_TYPES } from '@pahiya/core/fuel';
import { mileageOf } from '@pahiya/core/mileage';
import { sumInr } from '@pahiya/core/money';
import { recordsLinkedTo } from '@pahiya/core/records';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { CATEGORY_ICONS } from '../expenses/categories';
import { counted } from './counted';

function summaryOf({ expenses, services, tables }, vehicle) {
  const dates = [...expenses, ...services].map(({ date }) => date).sort();
  const kept = recordsLinkedTo(tables.expense, 'vehicleId', vehicle.id);
  const categories = categoryTotals(expenses);
  if (services.length && !categories.some(({ category }) => category === 'service'))
    categories.push({ category: 'service' });
  const countOf = (category) =>
    expenses.filter((expense) => expense.category === category && !expense.maintenanceId).length +
    (category === 'service' ? services.length : 0);
  const quantityOf = (fuel) =>
    expenses.reduce(
      (sum, expense) => sum + (expense.quantity && fuelOf(expense, vehicle) === fuel ? expense.quantity : 0),
      0,
    );
  return {
    from: dates[0],
    to: dates.at(-1),
    total: sumInr(expenses),
    mileage: mileageOf(vehicle, [...kept, ...expenses]),
    categories: categories.map((one) => ({ ...one, count: countOf(one.category) })),
    quantities: FUEL_TYPES.map((fuel) => [quantityOf(fuel), fuel]).filter(([quantity]) => quantity),
  };
}

/** What an import adds, and the odometer and mileage that follow from it. */
export default function ImportTotals({ plan, vehicle, label }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const { from, to, total, mileage, categories, quantities } = useMemo(() => summaryOf(plan, vehicle), [plan, vehicle]);
  const { fromKm, toKm } = plan.odometer;

  function detailsOf({ category, count }) {
    if (category !== 'fuel') return t('import.entries', counted(count));
    return [t('import.fills', counted(count)), ...quantities.map((bought) => format.quantity(...bought))].join(' · ');
  }

  return (
    <>
      <HeroCard>
        <Figure
          size="figure"
          label={label}
          value={format.inr(total)}
          note={
            from === to
              ? format.fullDate(from)
              : t('import.period', { from: format.fullDate(from), to: format.fullDate(to) })
          }
        />
        {toKm > 0 && (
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
      </HeroCard>
      <RowCard>
        {categories.map((one) => (
          <ListRow
            key={one.category}
            icon={CATEGORY_ICONS[one.category]}
            title={t(`expenses:categories.${one.category}`)}
            subtitle={detailsOf(one)}
            trailing={<Text variant="name">{format.inr(one.amountInr)}</Text>}
          />
        ))}
      </RowCard>
    </>
  );
}
