import { findMake, findModel, isElectricOnly, modelStarting } from '@pahiya/core/catalogue';
import { FIRST_QUESTIONS, readingOps } from '@pahiya/core/maintenance';
import { earnsWith } from '@pahiya/core/ownership';
import { isOwnedBy, RECORD_TYPES } from '@pahiya/core/records';
import { PAPER_TYPES, paperReminderOps, typesFor } from '@pahiya/core/reminders';
import { isSamePlate, LOOKED_UP_FIELDS, vehicleName } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import FormField from '../../components/fields/FormField';
import SwitchField from '../../components/fields/SwitchField';
import MakeModelFields from '../../components/garage/MakeModelFields';
import { useOwnershipOps } from '../../hooks/ownership/useOwnership';
import useAskToShare from '../../hooks/photos/useAskToShare';
import useAskForNotifications from '../../hooks/service/useAskForNotifications';
import { useUser } from '../../hooks/useAccount';
import useEntryForm, { useFormState } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import useLimit from '../../hooks/useLimit';
import usePlateLookup from '../../hooks/usePlateLookup';
import { useLinkedRecords, useOdometer, useRecord, useTables, useVehicles } from '../../hooks/useRecords';
import { useFormSave, useNewId } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import PlateLookupField from './PlateLookupField';
import VehicleFigureFields from './VehicleFigureFields';
import VehicleTypeField from './VehicleTypeField';

const NAMES = ['plate', ...LOOKED_UP_FIELDS, 'mileageKmpl', 'bhp', 'torqueNm', 'coverPhotoId'];
const BLANK = { type: 'car', fuelType: 'petrol' };
const { fields } = RECORD_TYPES.vehicle;

/** A listed make and model in the list's own spelling; anything else as it was typed. */
const spelledAsListed = ({ make, model }, set) => ({
  ...set,
  make: set.make && (findMake(make) ?? make),
  model: set.model && (findModel(make, model)?.model ?? model),
});

function VehicleForm({ navigation, vehicle }) {
  const { t } = useTranslation('garage');
  const { inputs, fullDate } = useFormat();
  const save = useFormSave();
  const newId = useNewId();
  const hasRoom = useLimit('vehicle');
  const askForNotifications = useAskForNotifications();
  const others = useVehicles().filter(({ id }) => id !== vehicle?.id);
  const reminders = useLinkedRecords('reminder', 'vehicleId', vehicle?.id);
  const tables = useTables();
  const odometer = useOdometer(vehicle?.id);
  const lastYear = Number(useToday().slice(0, 4)) + 1;
  const ownershipOps = useOwnershipOps();
  const askToShare = useAskToShare();

  const form = useEntryForm({
    initial: {
      ...Object.fromEntries(NAMES.map((name) => [name, (vehicle ?? BLANK)[name]])),
      odometerKm: odometer?.km,
      remind: true,
      earns: Boolean(vehicle && earnsWith(tables, vehicle.id)),
    },
    fields: {
      ...fields,
      odometerKm: fields.odometerKm.nullable(),
      year: fields.year.unwrap().max(lastYear).nullable(),
    },
    inputs: {
      year: inputs.whole,
      odometerKm: inputs.odometer,
      mileageKmpl: inputs.mileage,
      bhp: inputs.number,
      torqueNm: inputs.number,
    },
    check({ plate }) {
      const twin = plate !== vehicle?.plate && others.find((other) => isSamePlate(other.plate, plate));
      return { plate: twin && t('plateTaken', { name: vehicleName(twin) }) };
    },
    async onSubmit(values, changed) {
      if (!vehicle && !hasRoom()) return;
      const id = vehicle?.id ?? newId();
      const { odometerKm, remind, earns, ...set } = spelledAsListed(values, vehicle ? changed : values);
      const papers = values.remind ? paperReminderOps({ ...values, id }, expiries, { reminders, newId }) : [];
      // Only a reading of its own can say whether the owner agreed to lower the odometer.
      const reading = vehicle && odometerKm != null ? readingOps(tables, id, odometerKm, new Date().toISOString()) : [];
      if (!vehicle) set.odometerKm = odometerKm ?? undefined;
      const ownership = 'earns' in changed ? ownershipOps(id, { earns }) : [];
      if (!(await save([{ type: 'vehicle', id, set }, ...reading, ...papers, ...ownership]))) return;
      if (vehicle?.isPublic && changed.coverPhotoId) await askToShare([changed.coverPhotoId]);
      if (vehicle) navigation.goBack();
      else navigation.replace('VehicleDetail', { id, ask: FIRST_QUESTIONS[0] });
      if (papers.length) askForNotifications();
    },
  });
  const lookup = usePlateLookup(form, vehicle, BLANK);
  const shown = useFormState(form, ({ values }) => values);
  const expiries = lookup.data?.papers ?? {};
  const offered = typesFor(shown, PAPER_TYPES)
    .filter((type) => expiries[type])
    .map((type) => t('lookup.until', { paper: t(`service:types.${type}`), date: fullDate(expiries[type]) }));

  function followModel(listed) {
    form.fill('type', listed.type);
    const isFuelKnown = vehicle || lookup.data || form.isTyped('fuelType');
    if (!isFuelKnown) form.fill('fuelType', isElectricOnly(listed) ? 'electric' : BLANK.fuelType);
  }

  function followTyping() {
    const { make, model, type } = form.api.state.values;
    const listed = !vehicle && modelStarting(make, model ?? '');
    if (listed && (listed.type === type || !form.isTyped('type'))) followModel(listed);
  }

  return (
    <FormScreen form={form} title={t(vehicle ? 'editVehicle' : 'addVehicle')} submitLabel={t('saveVehicle')}>
      <FormField form={form} name="plate" as={PlateLookupField} lookup={lookup} autoFocus={!vehicle} />
      {offered.length > 0 && (
        <FormField form={form} name="remind" as={SwitchField} label={t('lookup.remind')} hint={offered.join(' · ')} />
      )}
      <FormField form={form} name="type" as={VehicleTypeField} />
      <MakeModelFields form={form} type={shown.type} required onChange={followTyping} onPickModel={followModel} />
      <VehicleFigureFields form={form} vehicle={vehicle} />
    </FormScreen>
  );
}

export default function VehicleFormScreen({ navigation, route }) {
  const vehicle = useRecord('vehicle', route.params?.id);
  const user = useUser();
  const isOwn = vehicle && isOwnedBy(vehicle, user.id);
  return route.params?.id && !isOwn ? <GoneScreen /> : <VehicleForm navigation={navigation} vehicle={vehicle} />;
}
