import { SALE_STEPS, vehicleName } from '@pahiya/core/vehicles';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Figure from '../../components/Figure';
import GoneScreen from '../../components/GoneScreen';
import HeroCard from '../../components/HeroCard';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useOwnership, useOwnershipOps } from '../../hooks/ownership/useOwnership';
import useFormat from '../../hooks/useFormat';
import useLimit from '../../hooks/useLimit';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';

function Checklist({ vehicle }) {
  const { t } = useTranslation('ownership');
  const save = useSave();
  const opsFor = useOwnershipOps();
  const done = useOwnership(vehicle.id).saleStepsDone;
  const toggle = (step) =>
    save(opsFor(vehicle.id, { saleStepsDone: SALE_STEPS.filter((one) => done.includes(one) !== (one === step)) }));
  // Bikes and autos carry no FASTag.
  const steps = SALE_STEPS.filter((step) => step !== 'fastag' || vehicle.type === 'car');
  return (
    <RowCard>
      {steps.map((step) => (
        <ListRow
          key={step}
          role="checkbox"
          aria-checked={done.includes(step)}
          title={t(`steps.${step}.title`)}
          subtitle={t(`steps.${step}.hint`)}
          leading={
            done.includes(step) ? (
              <Icon icon={SquareCheck} color="good" size={24} />
            ) : (
              <Icon icon={Square} color="quiet" size={24} />
            )
          }
          trailing={null}
          onPress={() => toggle(step)}
        />
      ))}
    </RowCard>
  );
}

/** A vehicle that was sold or returned: its history, what is left to do, and the way back. */
export default function PastVehicleScreen({ navigation, route }) {
  const { t } = useTranslation('ownership');
  const format = useFormat();
  const save = useSave();
  const opsFor = useOwnershipOps();
  const hasRoom = useLimit('vehicle');
  const { vehicleId } = route.params;
  const vehicle = useRecord('vehicle', vehicleId);
  const { saleInr } = useOwnership(vehicleId);
  if (!vehicle) return <GoneScreen />;

  const opener = (screen) => () => navigation.navigate(screen, { vehicleId });
  const openRecords = () => navigation.navigate('VehicleDetail', { id: vehicleId });
  const bringBack = () =>
    hasRoom() &&
    save([{ type: 'vehicle', id: vehicleId, set: { soldOn: null } }, ...opsFor(vehicleId, { saleInr: null })]);

  if (!vehicle.soldOn) {
    return (
      <Screen title={vehicleName(vehicle)}>
        <EmptyState icon={Undo2} title={t('past.isBack.title')} message={t('past.isBack.message')}>
          <Button label={t('past.isBack.action')} onPress={() => navigation.popTo('Tabs', { screen: 'Garage' })} />
        </EmptyState>
      </Screen>
    );
  }
  const date = format.fullDate(vehicle.soldOn);
  if (vehicle.wasShared) {
    return (
      <Screen title={vehicleName(vehicle)}>
        <EmptyState icon={Users} title={t('sharing:past.until', { date })} message={t('sharing:past.message')}>
          <Button label={t('past.records')} onPress={openRecords} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={vehicleName(vehicle)}
      actions={<IconButton icon={Pencil} label={t('edit')} onPress={opener('PriceForm')} />}
    >
      <HeroCard>
        <Figure
          size="figure"
          {...(saleInr
            ? { label: t('past.soldFor'), value: format.inr(saleInr), note: t('past.until', { date }) }
            : { label: t('fields.soldOn'), value: date })}
        />
      </HeroCard>
      <RowCard>
        <ListRow icon={History} title={t('past.records')} subtitle={t('past.recordsHint')} onPress={openRecords} />
        <ListRow icon={Printer} title={t('past.pdf')} subtitle={t('past.pdfHint')} onPress={opener('ServiceHistory')} />
        <ListRow icon={ChartPie} title={t('past.cost')} onPress={opener('CostToOwn')} />
      </RowCard>
      <SectionTitle title={t('past.checklist')} />
      <Checklist vehicle={vehicle} />
      <Button small kind="plain" icon={Undo2} label={t('past.undo')} onPress={bringBack} />
    </Screen>
  );
}
