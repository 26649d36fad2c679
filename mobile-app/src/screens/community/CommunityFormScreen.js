import { communityFields } from '@pahiya/core/community';
import { VEHICLE_TYPES } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import ChipsField from '../../components/fields/ChipsField';
import FormField from '../../components/fields/FormField';
import MakeModelFields from '../../components/garage/MakeModelFields';
import { useCommunity, useCommunityActions } from '../../hooks/community/useCommunities';
import useEntryForm, { useFormValues } from '../../hooks/useEntryForm';
import { useVehicles } from '../../hooks/useRecords';
import SuspendedBanner from './SuspendedBanner';
import UnloadedScreen, { isLoaded } from './UnloadedScreen';

const SUBJECTS = [null, ...VEHICLE_TYPES];

function CommunityForm({ community: { id, name, vehicleType, make, model, description, rules } }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { create, update } = useCommunityActions();
  const initial = { name, vehicleType, make, model, description, rules };
  const seen = useRef(initial);

  function showOthersEdit(failure) {
    if (failure.code === 'stale') {
      seen.current = { ...seen.current, ...failure.current };
      for (const [field, value] of Object.entries(failure.current)) form.fill(field, value);
    }
    throw failure;
  }

  async function store(values, changed) {
    if (!id) return navigation.replace('CommunityPage', { id: (await create(values)).id });
    await update(id, { ...changed, seen: seen.current }).catch(showOthersEdit);
    return navigation.goBack();
  }

  const form = useEntryForm({
    namespace: 'community',
    initial,
    fields: communityFields,
    check: (values) => ({ make: values.model && !values.make && t('form.makeNeeded') }),
    onSubmit: store,
  });

  return (
    <FormScreen form={form} title={t(id ? 'form.edit' : 'form.title')} submitLabel={t(id ? 'save' : 'form.submit')}>
      <SuspendedBanner />
      <FormField form={form} name="name" label={t('form.name')} required autoFocus={!id} autoCapitalize="words" />
      <FormField
        form={form}
        name="vehicleType"
        as={ChipsField}
        label={t('form.subject')}
        hint={t('form.subjectHint')}
        options={SUBJECTS.map((value) => ({ value, label: t(`subjects.${value ?? 'any'}`) }))}
      />
      <MakeModelFields
        form={form}
        type={useFormValues(form).vehicleType ?? undefined}
        onPickModel={({ type }) => form.api.setFieldValue('vehicleType', type)}
      />
      <FormField form={form} name="description" label={t('form.description')} multiline />
      <FormField form={form} name="rules" label={t('views.rules')} multiline />
    </FormScreen>
  );
}

export default function CommunityFormScreen({ route }) {
  const { t } = useTranslation('community');
  const { id, name } = route.params ?? {};
  const query = useCommunity(id);
  const [vehicle] = useVehicles();
  if (id && !isLoaded(query)) return <UnloadedScreen title={t('form.edit')} query={query} />;
  return <CommunityForm community={query.data ?? { name, vehicleType: vehicle?.type }} />;
}
