import { SERVICE_TYPES, staleFrom, typesFor } from '@pahiya/core/reminders';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import Row from '../../components/Row';
import ChipsField from '../../components/fields/ChipsField';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import FormFold from '../../components/fields/FormFold';
import SwitchField from '../../components/fields/SwitchField';
import ReadingDoubt from '../../components/garage/ReadingDoubt';
import VehiclePicker from '../../components/garage/VehiclePicker';
import PhotoField from '../../components/photos/PhotoField';
import IfEditable from '../../components/sharing/IfEditable';
import useMaintenanceForm from '../../hooks/service/useMaintenanceForm';
import useOpenReminder from '../../hooks/service/useOpenReminder';
import useFormat from '../../hooks/useFormat';
import { useOdometer, useRecord } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import DeleteServiceButton from './DeleteServiceButton';
import NextReminderFields from './NextReminderFields';
import WithVehicle from './WithVehicle';
import WorkshopField from './WorkshopField';
import { iconOf } from './looks';

const FOLDED = ['notes', 'receiptPhotoId'];

function MaintenanceForm(subject) {
  const { service, reminder } = subject;
  const { t } = useTranslation('service');
  const [{ distanceUnit }, today] = [useFormat(), useToday()];
  const { form, values, suggest, suggestRepeats, remindable, isReading } = useMaintenanceForm(subject);
  const vehicle = useRecord('vehicle', values.vehicleId) ?? subject.vehicle;
  const reading = useOdometer(vehicle.id)?.reading;
  const isOld = reading && staleFrom(reading) <= values.date;
  const jobs = typesFor(vehicle, SERVICE_TYPES, values.jobs).map((value) => ({
    value,
    label: t(`types.${value}`),
    icon: iconOf(value),
  }));

  const actions = (
    <>
      <FormField
        form={form}
        name="vehicleId"
        as={VehiclePicker}
        isFixed={Boolean(service || reminder)}
        onChange={suggest}
      />
      {service && <DeleteServiceButton service={service} />}
    </>
  );

  return (
    <FormScreen form={form} title={t('visit.title')} submitLabel={t('visit.save')} actions={actions}>
      <FormField
        form={form}
        name="jobs"
        as={ChipsField}
        required
        label={t('fields.jobs')}
        hint={t('fields.jobsHint')}
        options={jobs}
        onChange={suggestRepeats}
      />
      {values.jobs.includes('other') && (
        <FormField
          form={form}
          name="title"
          label={t('fields.otherWork')}
          placeholder={t('fields.titleExample')}
          onChange={suggestRepeats}
        />
      )}
      <FormField
        form={form}
        name="costInr"
        label={t('fields.cost')}
        prefix="₹"
        inputMode="decimal"
        autoFocus={Boolean(reminder)}
      />
      <FormField form={form} name="logAsExpense" as={SwitchField} label={t('fields.logAsExpense')} />
      <Row align="flex-start">
        <FormField
          form={form}
          name="date"
          as={DateField}
          label={t('fields.date')}
          max={today}
          onChange={suggest}
          grow
        />
        <FormField
          form={form}
          name="odometerKm"
          label={t('fields.odometer')}
          hint={!isReading && values.odometerKm !== null && t(isOld ? 'fields.oldEstimate' : 'fields.estimated')}
          unit={distanceUnit}
          inputMode="numeric"
          selectTextOnFocus
          onChange={suggestRepeats}
          grow
        />
      </Row>
      <ReadingDoubt {...values} />
      <FormField form={form} name="workshop" as={WorkshopField} label={t('fields.workshop')} />
      {remindable.map((job) => (
        <NextReminderFields
          key={job}
          {...{ form, values, job }}
          title={job === 'other' ? values.title : null}
          onSwitch={suggestRepeats}
        />
      ))}
      <FormFold form={form} names={FOLDED} label={t('fields.more')} startsOpen={FOLDED.some((name) => service?.[name])}>
        <FormField
          form={form}
          name="notes"
          label={t('fields.notes')}
          placeholder={t('fields.notesExample')}
          multiline
        />
        <FormField form={form} name="receiptPhotoId" as={PhotoField} label={t('fields.receipt')} />
      </FormFold>
    </FormScreen>
  );
}

export default function MaintenanceFormScreen({ route }) {
  const { t } = useTranslation('service');
  const { id, vehicleId, reminderId } = route.params ?? {};
  const service = useRecord('maintenanceEvent', id);
  const reminder = useOpenReminder(reminderId);
  if ((id && !service) || (reminderId && !SERVICE_TYPES.includes(reminder?.type))) return <GoneScreen />;
  return (
    <IfEditable type="maintenanceEvent" id={id}>
      <WithVehicle id={(service ?? reminder)?.vehicleId ?? vehicleId} title={t('visit.title')}>
        {(vehicle) => <MaintenanceForm key={id ?? reminderId} {...{ service, reminder, vehicle }} />}
      </WithVehicle>
    </IfEditable>
  );
}
