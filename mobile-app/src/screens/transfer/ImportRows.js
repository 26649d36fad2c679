import { countEntries } from '@pahiya/core/logbooks';
import Columns from 'lucide-react-native/icons/columns-3';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CardSlice from '../../components/CardSlice';
import Chip from '../../components/Chip';
import List from '../../components/List';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { confirm } from '../../components/dialogs';
import { toast } from '../../components/toast';
import VehiclePicker from '../../components/garage/VehiclePicker';
import useFormat from '../../hooks/useFormat';
import { useAllVehicles } from '../../hooks/useRecords';
import { reportFailure } from '../../i18n/messages';
import { counted } from '../../libs/transfer/counted';
import ImportFile from './ImportFile';
import ImportNotices from './ImportNotices';
import ImportRow from './ImportRow';
import ImportTotals from './ImportTotals';
import KindSheet from './KindSheet';

const isDoubtful = ({ isGuess, reason }) => (reason ? reason === 'twin' || reason === 'repeated' : isGuess);

/** The rows under each filter, newest first. They are the rows as proposed, so that a tick moves nothing. */
function listsOf(proposed) {
  const rows = [...proposed].reverse();
  const toCheck = rows.filter(isDoubtful);
  return {
    all: [...toCheck, ...rows.filter((row) => !isDoubtful(row))],
    toCheck,
    ticked: rows.filter(({ reason }) => !reason),
    leftOut: rows.filter(({ reason }) => reason),
  };
}

export default function ImportRows({ importing, onColumns }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const vehicles = useAllVehicles();
  const { source, proposed, rows, plan, context, vehicle, isReading, changeRows } = importing;
  const [wantedFilter, setFilter] = useState('all');
  const [openedId, setOpenedId] = useState(null);
  const lists = useMemo(() => listsOf(proposed), [proposed]);
  const entries = useMemo(() => plan?.groups.length ?? countEntries(rows), [plan, rows]);
  const filters = Object.keys(lists).filter((name) => name === 'all' || lists[name].length % rows.length > 0);
  const filter = filters.includes(wantedFilter) ? wantedFilter : 'all';
  const listed = lists[filter];
  const hasSeveralVehicles = useMemo(
    () => proposed.some(({ vehicleId }) => vehicleId !== vehicle.id),
    [proposed, vehicle.id],
  );

  function acceptOdometers({ vehicles: planned }) {
    const lowered = planned.find(({ odometer }) => odometer.toKm < odometer.fromKm)?.odometer;
    const words = (part) =>
      t(`odometer.lower.${part}`, { from: format.distance(lowered.fromKm, 0), to: format.distance(lowered.toKm, 0) });
    return !lowered || confirm({ title: words('title'), message: words('message'), action: words('action') });
  }
  const save = () => importing.save(acceptOdometers).catch((error) => toast.error(reportFailure(t, error, 'import')));

  const header = (
    <>
      <ImportFile importing={importing} />
      {entries > 0 && <ImportTotals rows={rows} plan={plan} tables={context.tables} wording="willAdd" />}
      {plan && <ImportNotices plan={plan} vehicle={vehicle} />}
      <Row wrap style={{ rowGap: 0 }}>
        {filters.map((name) => (
          <Chip
            key={name}
            aria-pressed={name === filter}
            selected={name === filter}
            label={t(`import.filters.${name}`, counted(lists[name].length))}
            onPress={() => setFilter(name)}
          />
        ))}
        {!source.messages && <Chip icon={Columns} label={t('import.columns')} onPress={onColumns} />}
      </Row>
    </>
  );

  return (
    <Screen
      title={t('import.checkRows')}
      scrolls={false}
      actions={vehicles.length > 1 && <VehiclePicker value={vehicle.id} onChange={importing.pickVehicle} />}
      footer={entries > 0 && <Button label={t('import.save', counted(entries))} busy={isReading} onPress={save} />}
    >
      <List
        joined
        header={header}
        data={listed}
        extraData={rows}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: { id }, index }) => (
          <CardSlice first={index === 0} last={index === listed.length - 1}>
            <ImportRow
              row={rows[id]}
              vehicle={vehicles.find((one) => one.id === rows[id].vehicleId) ?? vehicle}
              namesVehicle={hasSeveralVehicles}
              onTick={() => changeRows([rows[id]], { isTicked: Boolean(rows[id].reason) })}
              onKind={() => setOpenedId(id)}
            />
          </CardSlice>
        )}
      />
      {openedId !== null && (
        <KindSheet row={rows[openedId]} rows={rows} onChoose={changeRows} onClose={() => setOpenedId(null)} />
      )}
    </Screen>
  );
}
