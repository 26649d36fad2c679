import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import FormScreen from '../../components/FormScreen';
import Row from '../../components/Row';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import SwitchField from '../../components/fields/SwitchField';
import VehiclePicker from '../../components/garage/VehiclePicker';
import PhotoField from '../../components/photos/PhotoField';
import { useShareOnSave } from '../../hooks/photos/useAskToShare';
import useBuildEntryForm from '../../hooks/photos/useBuildEntryForm';
import { useOthersNames } from '../../hooks/sharing/usePeople';
import { useFormValues } from '../../hooks/useEntryForm';
import { useRecord } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import ModField from '../mods/ModField';

export default function BuildEntryForm({ entry, start }) {
  const { t } = useTranslation('photos');
  const { consent, shareOps } = useShareOnSave();
  const form = useBuildEntryForm(entry, start, shareOps);
  const { vehicleId, costInr } = useFormValues(form);
  const vehicle = useRecord('vehicle', vehicleId);
  const names = useOthersNames(vehicleId);
  const costHint = names ? t('build.costIsShared', { names }) : t('build.costIsPrivate');
  const today = useToday();
  const field = (name) => ({ form, name, label: t(`build.fields.${name}`) });

  function nameAfter(mod) {
    const isOwnersWord = entry ? (name) => form.api.getFieldValue(name) : form.isTyped;
    for (const name of ['title', 'part']) if (!isOwnersWord(name)) form.fill(name, mod.name);
  }

  return (
    <FormScreen
      form={form}
      title={t('build.entry')}
      submitLabel={t('build.save')}
      actions={<FormField form={form} name="vehicleId" as={VehiclePicker} />}
    >
      {vehicle?.isPublic && <Banner tone="link" message={t('build.isPublic')} />}
      <FormField {...field('title')} placeholder={t('build.titleExample')} autoFocus={!entry && !start.part} required />
      <FormField {...field('photoIds')} as={PhotoField} consent={vehicle?.isPublic && consent} />
      <Row align="flex-start">
        <FormField {...field('costInr')} prefix="₹" inputMode="decimal" hint={costHint} grow />
        <FormField {...field('date')} as={DateField} max={today} grow />
      </Row>
      {Boolean(costInr) && <FormField {...field('logAsExpense')} as={SwitchField} hint={t('build.expenseHint')} />}
      <FormField {...field('part')} placeholder={t('build.partExample')} />
      <FormField form={form} name="modId" as={ModField} vehicle={vehicle} onPick={nameAfter} />
      <FormField {...field('notes')} multiline />
    </FormScreen>
  );
}
