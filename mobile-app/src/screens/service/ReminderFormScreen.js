import { isSameJob } from '@pahiya/core/maintenance';
import { isPaper, PAPER_TYPES, SERVICE_TYPES, typesFor } from '@pahiya/core/reminders';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import ChipsField from '../../components/fields/ChipsField';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import VehiclePicker from '../../components/garage/VehiclePicker';
import useOpenReminder from '../../hooks/service/useOpenReminder';
import useReminderForm from '../../hooks/service/useReminderForm';
import useReminderWords from '../../hooks/service/useReminderWords';
import { useFormValues } from '../../hooks/useEntryForm';
import { useRecord } from '../../hooks/useRecords';
import DistanceTarget from './DistanceTarget';
import IntervalFields from './IntervalFields';
import SubjectCard from './SubjectCard';
import WithVehicle from './WithVehicle';

const TYPES = [...SERVICE_TYPES, ...PAPER_TYPES];

function ReminderForm({ item, firstVehicle, givenType }) {
  const { t } = useTranslation('service');
  const start = { vehicleId: firstVehicle.id, type: givenType ?? 'generalService' };
  const { form, twinOf, suggest, recount } = useReminderForm({ item, ...start });
  const words = useReminderWords();
  const values = useFormValues(form);
  const { vehicleId, type } = values;
  const vehicle = useRecord('vehicle', vehicleId) ?? firstVehicle;
  const options = typesFor(vehicle, TYPES, [type]).map((value) => ({ value, label: t(`types.${value}`) }));
  const isJob = !isPaper(type);
  const replaced = isJob && !(item && isSameJob(item, values)) && twinOf(values);

  return (
    <FormScreen
      form={form}
      title={t(item ? 'reminders.edit' : 'reminders.add')}
      submitLabel={t('reminders.save')}
      actions={!givenType && <FormField form={form} name="vehicleId" as={VehiclePicker} onChange={suggest} />}
    >
      {givenType ? (
        <SubjectCard type={type} vehicle={vehicle} />
      ) : (
        <FormField
          form={form}
          name="type"
          as={ChipsField}
          label={t('fields.type')}
          options={options}
          onChange={suggest}
        />
      )}
      {(type === 'other' || Boolean(item?.title)) && (
        <FormField form={form} name="title" label={t('fields.title')} placeholder={t('fields.titleExample')} />
      )}
      {replaced && <Banner message={t('reminders.replaces', { targets: words.targets(replaced) })} />}
      {isJob && <DistanceTarget form={form} vehicle={vehicle} />}
      <FormField
        form={form}
        name="dueDate"
        as={DateField}
        clearable={isJob}
        required={!isJob}
        label={t(isJob ? 'fields.dueDate' : 'fields.validUntil')}
        hint={t(isJob ? 'fields.whicheverFirst' : 'fields.printedDate')}
      />
      <SectionTitle title={t('fields.repeat')} />
      <IntervalFields form={form} months="everyMonths" km={isJob && 'everyKm'} onChange={recount} />
      <Text variant="small" color="quiet">
        {t(isJob ? 'fields.repeatHint' : `papers.about.${type}`)}
      </Text>
    </FormScreen>
  );
}

export default function ReminderFormScreen({ route }) {
  const { t } = useTranslation('service');
  const { id, vehicleId, type } = route.params ?? {};
  const item = useOpenReminder(id);
  if (id && !item) return <GoneScreen />;
  const givenType = item?.type ?? TYPES.find((known) => known === type);
  return (
    <WithVehicle id={item?.vehicleId ?? vehicleId} title={t('reminders.add')}>
      {(vehicle) => <ReminderForm key={id} item={item} firstVehicle={vehicle} givenType={givenType} />}
    </WithVehicle>
  );
}
