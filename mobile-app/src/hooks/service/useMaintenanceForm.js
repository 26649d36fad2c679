import { billOf, expenseMatching, followUpOf, jobsOf, serviceOps } from '@pahiya/core/maintenance';
import { RECORD_TYPES } from '@pahiya/core/records';
import { estimatedKmOn, hasTarget, SERVICE_TYPES, serviceKm } from '@pahiya/core/reminders';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fillUntyped, presentValues } from '../../libs/service/prefill';
import {
  forEveryJob,
  intervalIn,
  named,
  namesFor,
  nextTargets,
  suggestedRepeat,
} from '../../libs/service/repeatFields';
import useEntryForm, { useFormValues } from '../useEntryForm';
import useFormat from '../useFormat';
import { useTables } from '../useRecords';
import { useFormSave, useNewId } from '../useSave';
import useToday from '../useToday';
import useAskForNotifications from './useAskForNotifications';
import useSameBillQuestion from './useSameBillQuestion';

const PLAIN_NAMES = ['vehicleId', 'title', 'date', 'costInr', 'workshop', 'notes', 'receiptPhotoId'];
const { everyMonths, everyKm, dueOdometerKm } = RECORD_TYPES.reminder.fields;
const FIELDS = { ...RECORD_TYPES.maintenanceEvent.fields, ...forEveryJob(() => ({ everyMonths, everyKm })) };

const plainFieldsOf = (values) =>
  Object.fromEntries(PLAIN_NAMES.filter((name) => name in values).map((name) => [name, values[name]]));

/** The form that edits a `service`, marks a `reminder` done, or logs a new visit for a `vehicle`. */
export default function useMaintenanceForm({ service, reminder, vehicle }) {
  const { t } = useTranslation('service');
  const { inputs } = useFormat();
  const navigation = useNavigation();
  const tables = useTables();
  const today = useToday();
  const save = useFormSave();
  const newId = useNewId();
  const askForNotifications = useAskForNotifications();
  const askSameBill = useSameBillQuestion();
  const visitOf = (values) => ({ ...values, id: service?.id, reminderId: reminder?.id });
  const repeatFor = (values, job) => suggestedRepeat(tables, visitOf(values), job);
  const remindable = (values) => values.jobs.filter((job) => followUpOf(tables, visitOf(values), job).canRemind);
  const isReading = () => service?.odometerKm != null || form.isTyped('odometerKm');

  const [initial] = useState(() => {
    const bill = billOf(tables, service?.id);
    const values = {
      ...plainFieldsOf(service ?? { ...RECORD_TYPES.maintenanceEvent.defaults, vehicleId: vehicle.id, date: today }),
      title: service?.title ?? (reminder?.type === 'other' ? reminder.title : null),
      ...(bill && { costInr: bill.amountInr }),
      jobs: service || reminder ? jobsOf(service ?? reminder) : [],
      odometerKm: service ? serviceKm(service) : estimatedKmOn(tables, vehicle.id, today, today),
      logAsExpense: Boolean(bill) || !service?.costInr,
    };
    return { ...values, ...forEveryJob((job) => repeatFor(values, job)) };
  });

  function repeatProblem(values, job) {
    const interval = intervalIn(values, job);
    if (!interval) return {};
    const targets = nextTargets(values, interval);
    if (!dueOdometerKm.safeParse(targets.dueOdometerKm).success) return { odometerKm: t('problems.invalid') };
    if (hasTarget(targets)) return {};
    return interval.everyKm
      ? { odometerKm: t('problems.noBase') }
      : { [namesFor(job).everyMonths]: t('problems.noInterval') };
  }

  /** Resolves to the `billId` of a saved expense that is this same bill, if any, or to nothing if the owner backs out. */
  async function findBill(values, changed) {
    const isNewCost = !service || 'costInr' in changed || 'logAsExpense' in changed;
    const expense = isNewCost && !billOf(tables, service?.id) && expenseMatching(tables, values);
    if (!expense) return {};
    const answer = await askSameBill({
      ...expense,
      name: expense.note ?? t(`expenses:categories.${expense.category}`),
    });
    return answer && { billId: answer === 'same' ? expense.id : undefined };
  }

  async function onSubmit(values, changed) {
    const bill = await findBill(values, changed);
    if (!bill) return;
    const isRepeatUntouched = (job) =>
      service &&
      initial.jobs.includes(job) &&
      !Object.values(namesFor(job)).some((name) => name in changed) &&
      !followUpOf(tables, visitOf(values), job).closes.length;
    const kilometres = isReading()
      ? { odometerKm: values.odometerKm, estimatedKm: null }
      : { estimatedKm: values.odometerKm };
    const hasNewKilometres = !service || 'odometerKm' in changed || form.isTyped('odometerKm');
    const visit = visitOf({
      set: { ...plainFieldsOf(service ? changed : values), ...(hasNewKilometres && kilometres) },
      jobs: (service ? changed : values).jobs,
      suggested: 'date' in changed ? [] : ['date'],
      logAsExpense: values.logAsExpense,
      ...bill,
      repeats: Object.fromEntries(
        values.jobs.map((job) => [job, isRepeatUntouched(job) ? undefined : intervalIn(values, job)]),
      ),
    });
    const ops = serviceOps(tables, visit, { now: new Date().toISOString(), today, newId });
    if (!(await save(ops, { message: t('visit.saved') }))) return;
    navigation.goBack();
    if (remindable(values).some((job) => visit.repeats[job])) askForNotifications();
  }

  const form = useEntryForm({
    initial,
    fields: FIELDS,
    inputs: {
      costInr: inputs.amount,
      odometerKm: inputs.odometer,
      ...forEveryJob(() => ({ everyMonths: inputs.whole, everyKm: inputs.odometer })),
    },
    check: (values) =>
      Object.assign(
        { jobs: !values.jobs.length && t('problems.noJob') },
        ...remindable(values).map((job) => repeatProblem(values, job)),
      ),
    onSubmit,
  });

  /** After a change to the jobs, the odometer or a reminder's switch. */
  function suggestRepeats() {
    const values = presentValues(form);
    if (!tables.vehicle.has(values.vehicleId)) return;
    if (!values.jobs.includes('other')) form.fill('title', initial.title);
    const repeating = remindable(values).filter((job) => intervalIn(values, job));
    for (const job of SERVICE_TYPES) {
      const { remind, ...interval } = repeatFor(values, job);
      fillUntyped(form, named(job, { remind, ...interval }));
      // A slip in a field that is now hidden must not hold the form up unseen.
      const hidden = repeating.includes(job) ? [] : Object.entries(named(job, interval));
      hidden.filter(([name]) => form.isTyped(name) && values[name] === null).forEach((field) => form.fill(...field));
    }
  }

  /** After a change to the vehicle or the date. */
  function suggest() {
    const { vehicleId, date } = presentValues(form);
    if (!isReading() && tables.vehicle.has(vehicleId)) {
      form.fill('odometerKm', estimatedKmOn(tables, vehicleId, date, today) ?? service?.estimatedKm);
    }
    suggestRepeats();
  }

  const values = useFormValues(form);
  return { form, values, suggest, suggestRepeats, remindable: remindable(values), isReading: isReading() };
}
