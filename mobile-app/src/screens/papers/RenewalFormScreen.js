import { amount, day } from '@pahiya/core/fields';
import { PAPER_DETAILS, paperRenewal } from '@pahiya/core/papers';
import { RECORD_TYPES } from '@pahiya/core/records';
import { renewedUntil } from '@pahiya/core/reminders';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import { confirm } from '../../components/dialogs';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import FormFold from '../../components/fields/FormFold';
import { usePapers } from '../../hooks/papers/usePapers';
import useAskForNotifications from '../../hooks/service/useAskForNotifications';
import useOpenReminder from '../../hooks/service/useOpenReminder';
import useReminderWords from '../../hooks/service/useReminderWords';
import useEntryForm from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useFormSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import { fillUntyped } from '../../libs/service/prefill';
import SubjectCard from '../service/SubjectCard';
import DetailFields from './DetailFields';

const KEEP_THEIR_NUMBER = ['registration', 'permit', 'licence'];

function RenewalForm({ navigation, item, paper }) {
  const { t } = useTranslation('service');
  const format = useFormat();
  const words = useReminderWords();
  const today = useToday();
  const save = useFormSave();
  const askForNotifications = useAskForNotifications();
  const { type, title, vehicle } = item;
  const { number, issuer, helpline } = paper;
  const suggestionFor = (date) => ({ validUntil: renewedUntil(item, vehicle, date) });

  function acceptExpiry(validUntil) {
    if (validUntil > item.dueDate) return true;
    const dates = { old: format.fullDate(item.dueDate), next: format.fullDate(validUntil) };
    const ask = (part) => t(`renewal.sooner.${part}`, dates);
    return confirm({ title: ask('title'), message: ask('message'), action: ask('action'), cancel: ask('cancel') });
  }

  const form = useEntryForm({
    namespace: 'papers',
    initial: {
      date: today,
      amountInr: null,
      ...suggestionFor(today),
      number: KEEP_THEIR_NUMBER.includes(type) ? number : null,
      issuer,
      helpline,
    },
    fields: { ...RECORD_TYPES.paper.fields, date: day, validUntil: day, amountInr: amount.nullable() },
    inputs: { amountInr: format.inputs.amount },
    check: ({ date, validUntil }) => ({ validUntil: validUntil <= date && t('problems.endsTooSoon') }),
    async onSubmit(values) {
      if (!(await acceptExpiry(values.validUntil))) return;
      const suggested = ['date', 'validUntil', ...PAPER_DETAILS].filter((name) => !form.isTyped(name));
      const note = t('renewal.note', { name: words.name(item) });
      const { id, ops } = paperRenewal(paper, vehicle, { ...values, note, suggested }, new Date().toISOString());
      const message = t('renewal.done', { date: format.fullDate(values.validUntil) });
      if (!(await save(ops, { message, undoable: true }))) return;
      navigation.popTo('Paper', { id, renewedId: paper.id });
      askForNotifications();
    },
  });

  return (
    <FormScreen form={form} title={t('actions.renewed')} submitLabel={t('renewal.save')}>
      <SubjectCard type={type} title={title} vehicle={vehicle} note={words.validity(item)} />
      <FormField
        form={form}
        name="validUntil"
        as={DateField}
        required
        label={t('renewal.validUntil')}
        hint={t('fields.printedDate')}
      />
      {vehicle && (
        <FormField
          form={form}
          name="amountInr"
          label={t('fields.cost')}
          hint={t('renewal.costHint')}
          prefix="₹"
          inputMode="decimal"
        />
      )}
      <FormField
        form={form}
        name="date"
        as={DateField}
        max={today}
        label={t('renewal.date')}
        onChange={(date) => fillUntyped(form, suggestionFor(date))}
      />
      <FormFold
        form={form}
        names={PAPER_DETAILS}
        label={t('papers:fields.details')}
        startsOpen={Boolean(number || issuer || helpline)}
      >
        <DetailFields form={form} type={type} />
      </FormFold>
    </FormScreen>
  );
}

/** Renews the paper whose expiry is held by the record `id`. The form stays up while that record is being closed. */
export default function RenewalFormScreen({ navigation, route }) {
  const { id } = route.params;
  const item = useOpenReminder(id);
  const paper = usePapers().find(({ reminder }) => reminder?.id === id);
  return item?.dueDate && paper ? <RenewalForm key={id} {...{ navigation, item, paper }} /> : <GoneScreen />;
}
