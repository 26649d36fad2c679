import { RECORD_TYPES } from '@pahiya/core/records';
import { FINISHED_TRIP_STATUSES, journalRows, tourMemberOps, ungroupOps } from '@pahiya/core/trips';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Ungroup from 'lucide-react-native/icons/ungroup';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FieldFrame from '../../components/fields/FieldFrame';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Text from '../../components/Text';
import { confirm } from '../../components/dialogs';
import { toast } from '../../components/toast';
import { useTourFigures } from '../../hooks/trips/useTours';
import useEntryForm, { useFormState } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useRecord, useRecords, useTables } from '../../hooks/useRecords';
import { useFormSave, useNewId } from '../../hooks/useSave';
import tripTitle from '../../libs/trips/tripTitle';
import TitleSuggestion from './TitleSuggestion';
import { dotted } from './wording';

const PAGE = 20;
const LATER_TRIPS = 2;

function TripChecklist({ trips, value, onChange }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const tables = useTables();
  // An old tour opens at its own days, not at the hundreds of trips since.
  const [range, setRange] = useState(() => ({
    from: Math.max(0, trips.findIndex(({ id }) => value.includes(id)) - LATER_TRIPS),
    to: trips.findLastIndex(({ id }) => value.includes(id)) + 1 + PAGE,
  }));
  if (!trips.length) return null;
  return (
    <FieldFrame label={t('tour.trips')}>
      {range.from > 0 && (
        <Button
          kind="link"
          label={t('tour.later')}
          onPress={() => setRange({ ...range, from: Math.max(0, range.from - PAGE) })}
        />
      )}
      <RowCard>
        {trips.slice(range.from, range.to).map((trip) => {
          const isTicked = value.includes(trip.id);
          return (
            <ListRow
              key={trip.id}
              role="checkbox"
              aria-checked={isTicked}
              leading={<Icon icon={isTicked ? SquareCheck : Square} color={isTicked ? 'link' : 'quiet'} size={24} />}
              title={tripTitle(t, trip, tables.vehicle.get(trip.vehicleId))}
              subtitle={dotted(format.weekdayDate(trip.date), tables.vehicle.get(trip.vehicleId)?.model)}
              trailing={<Text variant="strong">{format.distance(trip.distanceKm)}</Text>}
              onPress={() => onChange(isTicked ? value.filter((id) => id !== trip.id) : [...value, trip.id])}
            />
          );
        })}
      </RowCard>
      {range.to < trips.length && (
        <Button kind="link" label={t('tour.earlier')} onPress={() => setRange({ ...range, to: range.to + PAGE })} />
      )}
    </FieldFrame>
  );
}

function TourForm({ tour, firstTripId, navigation }) {
  const { t } = useTranslation('trips');
  const save = useFormSave();
  const newId = useNewId();
  const allTrips = useRecords('trip');
  const { trips } = useTourFigures(tour?.id);
  const [idsBefore] = useState(() => trips.map(({ id }) => id));
  const freeTrips = useMemo(() => {
    const isFree = ({ status, tourId }) => FINISHED_TRIP_STATUSES.includes(status) && (!tourId || tourId === tour?.id);
    return journalRows(allTrips.filter(isFree)).filter(({ month }) => !month);
  }, [allTrips, tour]);
  const tripsAmong = (ids) => freeTrips.filter(({ id }) => ids.includes(id)).reverse();

  const form = useEntryForm({
    initial: {
      title: tour?.title ?? null,
      notes: tour?.notes ?? null,
      tripIds: firstTripId ? [firstTripId] : idsBefore,
    },
    fields: RECORD_TYPES.tour.fields,
    async onSubmit({ tripIds, ...values }, { tripIds: _, ...changed }) {
      const id = tour?.id ?? newId();
      // A trip may have been deleted elsewhere while the form was open.
      const stillHere = (ids) => tripsAmong(ids).map((trip) => trip.id);
      const ops = [
        { type: 'tour', id, set: tour ? changed : values },
        ...tourMemberOps(id, stillHere(idsBefore), stillHere(tripIds)),
      ];
      if (!(await save(ops))) return;
      if (tour) navigation.goBack();
      else navigation.replace('Tour', { id });
    },
  });
  const tickedIds = useFormState(form, ({ values }) => values.tripIds);

  async function ungroup() {
    const kind = trips.length ? 'ungroup' : 'erase';
    const words = (part) => t(`tour.${kind}.${part}`);
    const ops = trips.length ? ungroupOps(tour, trips) : [{ type: 'tour', id: tour.id, delete: true }];
    if (!ops) return void toast.error(words('noRoom'));
    if (!(await confirm({ title: words('title'), message: words('message'), action: words('action') }))) return;
    if (await save(ops, { message: words('done'), undoable: true })) navigation.popTo('Tabs', { screen: 'Trips' });
  }

  return (
    <FormScreen form={form} title={t(tour ? 'tour.edit' : 'tour.new')} submitLabel={t('tour.save')}>
      <FormField
        form={form}
        name="title"
        label={t('places.name')}
        placeholder={t('tour.nameHint')}
        autoCapitalize="words"
        required
      />
      <TitleSuggestion form={form} trips={tripsAmong(tickedIds)} />
      <FormField form={form} name="notes" label={t('fields.notes')} multiline />
      {tour && (
        <Button
          small
          kind="plain"
          icon={Ungroup}
          label={t(trips.length ? 'tour.ungroup.action' : 'tour.erase.action')}
          onPress={ungroup}
        />
      )}
      <FormField form={form} name="tripIds" as={TripChecklist} trips={freeTrips} />
    </FormScreen>
  );
}

export default function TourFormScreen({ navigation, route: { params = {} } }) {
  const tour = useRecord('tour', params.id);
  return params.id && !tour ? (
    <GoneScreen />
  ) : (
    <TourForm tour={tour} firstTripId={params.tripId} navigation={navigation} />
  );
}
