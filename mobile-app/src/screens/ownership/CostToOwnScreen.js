import { costToOwn, yearsOwned } from '@pahiya/core/costToOwn';
import { isOwnedBy } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Chip from '../../components/Chip';
import { choose } from '../../components/dialogs';
import EmptyState from '../../components/EmptyState';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import VehiclePicker from '../../components/garage/VehiclePicker';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import { useOwnership } from '../../hooks/ownership/useOwnership';
import { useUser } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { useAllVehicles, useFocusedTables } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import AllInCard from './AllInCard';
import { SideBySide, Trends, WhereItWent } from './CostCharts';

/** The prices that lost value comes from, or what is missing for it. */
function PricesRow({ vehicle, cost }) {
  const { t } = useTranslation('ownership');
  const navigation = useNavigation();
  const format = useFormat();
  const { purchaseInr, boughtOn } = useOwnership(vehicle.id);
  if (!isOwnedBy(vehicle, useUser().id)) return null;

  function subtitle() {
    if (!cost.knowsLostValue) return t(vehicle.soldOn ? 'prices.needsSale' : 'prices.needsValue');
    return boughtOn ? t('prices.spread', { date: format.fullDate(boughtOn) }) : t('prices.needsDate');
  }

  return (
    <RowCard>
      <ListRow
        icon={Tag}
        title={purchaseInr ? t('prices.boughtFor', { amount: format.inr(purchaseInr) }) : t('prices.add')}
        subtitle={subtitle()}
        onPress={() => navigation.navigate('PriceForm', { vehicleId: vehicle.id })}
      />
    </RowCard>
  );
}

function CostToOwn({ vehicle, vehicles, pickedYear }) {
  const { t } = useTranslation('ownership');
  const navigation = useNavigation();
  const format = useFormat();
  const tables = useFocusedTables();
  const today = useToday();
  const years = useMemo(() => yearsOwned(vehicle, tables, today).reverse(), [vehicle, tables, today]);
  const year = years.find((one) => one === pickedYear);
  const costs = useMemo(
    () => vehicles.map((one) => ({ vehicle: one, cost: costToOwn(one, tables, today, year) })),
    [vehicles, tables, today, year],
  );
  const { cost } = costs.find((one) => one.vehicle === vehicle);
  const showVehicle = (vehicleId) => navigation.setParams({ vehicleId });

  async function pickYear() {
    const options = [{ value: null, label: t('expenses:allTime') }, ...years.map((value) => ({ value, label: value }))];
    const chosen = await choose({ title: t('expenses:pickYear'), options, value: year ?? null });
    if (chosen !== undefined) navigation.setParams({ year: chosen ?? undefined });
  }

  return (
    <Screen key={vehicle.id} title={t('cost.title')}>
      <Row>
        <VehiclePicker vehicles={vehicles} value={vehicle.id} onChange={showVehicle} />
        <Chip label={year ?? t('expenses:allTime')} trailingIcon={ChevronDown} onPress={pickYear} />
      </Row>
      {cost.parts.length > 0 ? (
        <AllInCard cost={cost} />
      ) : (
        <EmptyState icon={ChartPie} title={t('cost.empty.title')} message={t('cost.empty.message')} />
      )}
      {cost.leftOutEmiInr > 0 && (
        <Banner tone="link" message={t('cost.emiLeftOut', { amount: format.inr(cost.leftOutEmiInr) })} />
      )}
      <WhereItWent categories={cost.categories} />
      <PricesRow vehicle={vehicle} cost={cost} />
      <Trends cost={cost} />
      <SideBySide costs={costs} onPick={showVehicle} />
    </Screen>
  );
}

export default function CostToOwnScreen({ route: { params = {} } }) {
  const { t } = useTranslation('ownership');
  const vehicles = useAllVehicles();
  const vehicle = vehicles.find(({ id }) => id === params.vehicleId) ?? vehicles[0];
  if (!vehicle) return <NoVehiclesScreen title={t('cost.title')} />;
  return <CostToOwn vehicle={vehicle} vehicles={vehicles} pickedYear={params.year} />;
}
