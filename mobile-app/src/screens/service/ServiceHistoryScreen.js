import { vehicleName } from '@pahiya/core/vehicles';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import List from '../../components/List';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/fields/SwitchRow';
import useAgenda from '../../hooks/service/useAgenda';
import usePrint from '../../hooks/service/usePrint';
import useReminderWords from '../../hooks/service/useReminderWords';
import useVisits from '../../hooks/service/useVisits';
import useFormat from '../../hooks/useFormat';
import { useOdometer } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import ServiceRow from './ServiceRow';
import WithVehicle from './WithVehicle';
import { historyDocument } from './historyDocument';

const ICONS = { share: Share2, print: Printer };

function ServiceHistory({ navigation, vehicle }) {
  const { t, i18n } = useTranslation('service');
  const [format, words, today] = [useFormat(), useReminderWords(), useToday()];
  const [services, odometer] = [useVisits(vehicle.id), useOdometer(vehicle.id)];
  const reminders = useAgenda().filter(({ vehicleId }) => vehicleId === vehicle.id);
  const { outcome, print } = usePrint();
  const [withCosts, setWithCosts] = useState(false);
  const [withNotes, setWithNotes] = useState(true);

  const history = { vehicle, odometer, services, reminders, withCosts, withNotes, today };
  const send = () => print(historyDocument(history, { t, format, words, language: i18n.language }));

  const header = services.length > 0 && (
    <>
      <HeroCard>
        <Figure
          size="figure"
          label={vehicleName(vehicle)}
          value={t('visit.count', { count: services.length })}
          note={t('history.since', { date: format.fullDate(services.at(-1).date) })}
        />
      </HeroCard>
      <RowCard>
        <SwitchRow label={t('history.costs')} hint={t('history.costsHint')} value={withCosts} onChange={setWithCosts} />
        <SwitchRow label={t('history.notes')} hint={t('history.notesHint')} value={withNotes} onChange={setWithNotes} />
      </RowCard>
    </>
  );

  const empty = (
    <EmptyState icon={Wrench} title={t('visit.empty.title')} message={t('visit.empty.message')}>
      <Button
        icon={Plus}
        label={t('visit.add')}
        onPress={() => navigation.navigate('MaintenanceForm', { vehicleId: vehicle.id })}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('history.title')}
      scrolls={false}
      footer={services.length > 0 && <Button icon={ICONS[outcome]} label={t(`history.${outcome}`)} onPress={send} />}
    >
      <List
        joined
        header={header}
        empty={empty}
        data={services}
        renderItem={({ index }) => <ServiceRow services={services} index={index} showsCost={withCosts} />}
      />
    </Screen>
  );
}

export default function ServiceHistoryScreen({ navigation, route }) {
  return (
    <WithVehicle id={route.params.vehicleId}>
      {(vehicle) => <ServiceHistory navigation={navigation} vehicle={vehicle} />}
    </WithVehicle>
  );
}
