import { day, odometerKm } from '@pahiya/core/fields';
import { FIRST_QUESTIONS, firstAnswerOps, unansweredQuestions } from '@pahiya/core/maintenance';
import { isPaper, suggestedInterval, typesFor } from '@pahiya/core/reminders';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import useAskForNotifications from '../../hooks/service/useAskForNotifications';
import useEntryForm from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useTables } from '../../hooks/useRecords';
import { useNewId, useSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import { iconOf } from '../service/looks';

function Question({ vehicle, type, onDone }) {
  const { t } = useTranslation('service');
  const format = useFormat();
  const tables = useTables();
  const today = useToday();
  const save = useSave();
  const newId = useNewId();
  const askForNotifications = useAskForNotifications();
  const asked = typesFor(vehicle, FIRST_QUESTIONS);
  const isService = !isPaper(type);
  const needsOdometer = !suggestedInterval(type, vehicle, today).everyMonths;

  const form = useEntryForm({
    initial: { date: null, odometerKm: null },
    fields: { date: day, odometerKm: odometerKm.nullable() },
    inputs: { odometerKm: format.inputs.odometer },
    check: (values) => ({ odometerKm: needsOdometer && values.odometerKm === null && t('problems.noBase') }),
    async onSubmit(values) {
      const ops = firstAnswerOps(tables, vehicle, { type, ...values }, { now: new Date().toISOString(), today, newId });
      if (!(await save(ops, { message: t('reminders.saved') }))) return;
      onDone();
      askForNotifications();
    },
  });

  return (
    <Card testID="first-question">
      <Row gap="md">
        <IconTile icon={iconOf(type)} />
        <Stack gap="none" grow>
          <Text variant="small" color="quiet">
            {t('firstDay.step', { place: asked.indexOf(type) + 1, total: asked.length })}
          </Text>
          <Text role="heading" aria-level={2} variant="action">
            {t(`firstDay.${type}`)}
          </Text>
        </Stack>
      </Row>
      <FormField
        form={form}
        name="date"
        as={DateField}
        max={isService ? today : undefined}
        label={t(isService ? 'fields.date' : 'fields.validUntil')}
      />
      {isService && (
        <FormField
          form={form}
          name="odometerKm"
          required={needsOdometer}
          label={t('firstDay.odometer')}
          unit={format.distanceUnit}
          inputMode="numeric"
        />
      )}
      <Row align="stretch">
        <Button small grow kind="plain" label={t('firstDay.skip')} onPress={onDone} />
        <Button small grow label={t('firstDay.save')} onPress={form.submit} />
      </Row>
    </Card>
  );
}

/** One question at a time, for as long as the route's `ask` names the next. */
export default function FirstQuestions({ vehicle }) {
  const navigation = useNavigation();
  const { ask } = useRoute().params;
  const tables = useTables();
  const [type, next] = ask ? unansweredQuestions(tables, vehicle, ask) : [];
  return type ? (
    <Question key={type} vehicle={vehicle} type={type} onDone={() => navigation.setParams({ ask: next })} />
  ) : null;
}
