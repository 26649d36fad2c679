import { amount, day } from '@pahiya/core/fields';
import { renewalOps, renewedUntil } from '@pahiya/core/service';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import { confirm } from '../../components/dialogs';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import useAskForNotifications from '../../hooks/service/useAskForNotifications';
import useOpenReminder from '../../hooks/service/useOpenReminder';
import useReminderWords from '../../hooks/service/useReminderWords';
import useEntryForm from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useFormSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import { fillUntyped } from '../../libs/service/prefill';
import SubjectCard from './SubjectCard';

function RenewalForm({ navigation, item }) {
  const { t } = useTranslation('service');
  const format = useFormat();
  const words = useReminderWords();
  const today = useToday();
  const save = useFormSave();
  const askForNotifications = useAskForNotifications();
  const { type, vehicle } = item;
  const suggestionFor = (date) => ({ validUntil: renewedUntil(item, vehicle, date) });

  function acceptExpiry(validUntil) {
    if (validUntil > item.dueDate) return true;
    const dates = { old: format.fullDate(item.dueDate), next: format.fullDate(validUntil) };
    const ask = (part) => t(`renewal.sooner.${part}`, dates);
    return confirm({ title: ask('title'), message: ask('message'), action: ask('action'), cancel: ask('cancel') });
  }

  const form = useEntryForm({
    initial: { date: today, amountInr: null, ...suggestionFor(today) },
    fields: { date: day, validUntil: day, amountInr: amount.nullable() },
    inputs: { amountInr: format.inputs.amount },
    check: ({ date, validUntil }) => ({ validUntil: validUntil <= date && t('problems.endsTooSoon') }),
    async onSubmit(values) {
      if (!(await acceptExpiry(values.validUntil))) return;
      const suggested = ['date', 'validUntil'].filter((name) => !form.isTyped(name));
      const note = t('renewal.note', { name: words.name(item) });
      const ops = renewalOps(item, vehicle, { ...values, note, suggested }, new Date().toISOString());
      const message = t('renewal.done', { date: format.fullDate(values.validUntil) });
      if (!(await save(ops, { message, undoable: true }))) return;
      navigation.goBack();
      askForNotifications();
    },
  });

  return (
    <FormScreen form={form} title={t('actions.renewed')} submitLabel={t('renewal.save')}>
      <SubjectCard type={type} vehicle={vehicle} note={words.validity(item)} />
      <FormField
        form={form}
        name="validUntil"
        as={DateField}
        required
        label={t('renewal.validUntil')}
        hint={t('fields.printedDate')}
      />
      <FormField
        form={form}
        name="amountInr"
        label={t('fields.cost')}
        hint={t('renewal.costHint')}
        prefix="₹"
        inputMode="decimal"
      />
      <FormField
        form={form}
        name="date"
        as={DateField}
        max={today}
        label={t('renewal.date')}
        onChange={(date) => fillUntyped(form, suggestionFor(date))}
      />
    </FormScreen>
  );
}

export default function RenewalFormScreen({ navigation, route }) {
  const item = useOpenReminder(route.params.id);
  return item?.dueDate ? <RenewalForm key={item.id} navigation={navigation} item={item} /> : <GoneScreen />;
}
