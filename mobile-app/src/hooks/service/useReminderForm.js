import { isSameJob } from '@pahiya/core/maintenance';
import { odometerIn, RECORD_TYPES } from '@pahiya/core/records';
import { hasTarget, isPaper, suggestedInterval, targetsAfter, targetsOf } from '@pahiya/core/reminders';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fillUntyped, presentValues } from '../../libs/service/prefill';
import useEntryForm from '../useEntryForm';
import useFormat from '../useFormat';
import { useTables } from '../useRecords';
import { useFormSave, useNewId } from '../useSave';
import useToday from '../useToday';
import useAgenda from './useAgenda';
import useAskForNotifications from './useAskForNotifications';

const NAMES = ['vehicleId', 'type', 'title', 'dueDate', 'dueOdometerKm', 'everyMonths', 'everyKm'];
const NO_TARGETS = { dueDate: null, dueOdometerKm: null };

/** The form for an `item` of the agenda, or for a new reminder that starts from a `vehicleId` and a `type`. */
export default function useReminderForm({ item, ...start }) {
  const { t } = useTranslation('service');
  const { inputs } = useFormat();
  const navigation = useNavigation();
  const tables = useTables();
  const agenda = useAgenda();
  const today = useToday();
  const save = useFormSave();
  const newId = useNewId();
  const askForNotifications = useAskForNotifications();
  const [id] = useState(() => item?.id ?? newId());
  const service = tables.maintenanceEvent?.get(item?.maintenanceId);

  // A paper's date is never guessed: it is the one printed on it.
  function suggestionsFor({ vehicleId, type }) {
    const interval = suggestedInterval(type, tables.vehicle.get(vehicleId), today);
    const { km, reading } = odometerIn(tables, vehicleId);
    return {
      ...interval,
      ...(isPaper(type) ? NO_TARGETS : targetsAfter({ date: today, km: reading && km }, interval)),
    };
  }

  function editOf(values, changed) {
    if (Object.keys(changed).every((name) => name === 'title')) return changed;
    const { dueDate, dueOdometerKm } = values;
    const counted = targetsOf(values, service);
    const stillFollows = service && counted.dueDate === dueDate && counted.dueOdometerKm === dueOdometerKm;
    return { ...changed, dueDate, dueOdometerKm, snoozedUntil: null, maintenanceId: stillFollows ? service.id : null };
  }

  /** The vehicle's other open reminder for the same job. */
  const twinOf = (values) =>
    agenda.find((one) => one.id !== id && one.vehicleId === values.vehicleId && isSameJob(one, values));

  function check(values) {
    const { type } = values;
    if (!item && isPaper(type) && twinOf(values)) return { dueDate: t('problems.paperDoubled') };
    return { dueDate: !hasTarget(values) && t(isPaper(type) ? 'problems.day' : 'problems.noTarget') };
  }

  const opening = item ?? { ...start, ...suggestionsFor(start) };
  const form = useEntryForm({
    initial: Object.fromEntries(NAMES.map((name) => [name, opening[name]])),
    fields: RECORD_TYPES.reminder.fields,
    inputs: { dueOdometerKm: inputs.odometer, everyKm: inputs.odometer, everyMonths: inputs.whole },
    check,
    async onSubmit(values, changed) {
      const set = item ? editOf(values, changed) : values;
      if (!(await save([{ type: 'reminder', id, set }], { message: t('reminders.saved') }))) return;
      navigation.goBack();
      askForNotifications();
    },
  });

  return {
    form,
    twinOf,

    /** After the vehicle or the type has changed. */
    suggest() {
      const values = presentValues(form);
      if (tables.vehicle.has(values.vehicleId)) fillUntyped(form, suggestionsFor(values));
      if (isPaper(values.type)) ['dueOdometerKm', 'everyKm'].forEach((name) => form.fill(name, null));
      if (values.type !== 'other') form.fill('title', null);
    },

    /** After the interval has changed: a reminder that counts from a service moves with it. */
    recount: () => service && fillUntyped(form, targetsOf(presentValues(form), service)),
  };
}
