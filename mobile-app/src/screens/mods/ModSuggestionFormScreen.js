import { MOD_CATEGORIES, modSuggestionFields, readSellerUrl } from '@pahiya/core/mods';
import { VEHICLE_TYPES } from '@pahiya/core/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../components/fields/ChipsField';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import MakeModelFields from '../../components/garage/MakeModelFields';
import Text from '../../components/Text';
import { toast } from '../../components/toast';
import { useApi } from '../../hooks/useAccount';
import useEntryForm, { useFormState } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useRecord, useVehicles } from '../../hooks/useRecords';
import { useNewId } from '../../hooks/useSave';
import { issueMessage } from '../../i18n/messages';

const { fits, ...fields } = modSuggestionFields;
const fit = fits.element;

/** Starts from the entry `buildEntryId`, or else from a `part`'s name and a `vehicleId`. */
export default function ModSuggestionFormScreen({ route, navigation }) {
  const { t } = useTranslation('mods');
  const api = useApi();
  const { buildEntryId, vehicleId, part } = route.params ?? {};
  const entry = useRecord('buildEntry', buildEntryId);
  const [defaultVehicle] = useVehicles();
  const vehicle = useRecord('vehicle', entry?.vehicleId ?? vehicleId) ?? defaultVehicle;
  // Every try goes under one id, so a lost reply cannot put the part in the queue twice.
  const [id] = useState(useNewId());

  const form = useEntryForm({
    namespace: 'mods',
    initial: {
      name: entry?.part ?? entry?.title ?? part,
      category: null,
      priceInr: entry?.costInr,
      url: null,
      vehicleType: vehicle?.type,
      make: vehicle?.make,
      model: vehicle?.model,
      description: null,
    },
    fields: { ...fields, ...fit.shape },
    inputs: { priceInr: useFormat().inputs.amount, url: { read: readSellerUrl } },
    check(values) {
      const issue = fit.safeParse(values).error?.issues.find(({ path }) => path[0] === 'model');
      return { model: issue && issueMessage(t, issue, values.model) };
    },
    async onSubmit({ vehicleType, make, model, ...values }) {
      await api.post('/mod-suggestions', {
        ...values,
        id,
        fits: [{ vehicleType, make, model }],
        buildEntryId: entry?.id,
      });
      toast.success(t('suggest.sent'));
      navigation.goBack();
    },
  });
  const type = useFormState(form, ({ values }) => values.vehicleType ?? undefined);
  const field = (name) => ({ form, name, label: t(`suggest.fields.${name}`) });
  const optionsOf = (values, words) => values.map((value) => ({ value, label: t(`${words}.${value}`) }));

  return (
    <FormScreen form={form} title={t('suggest.title')} submitLabel={t('suggest.submit')}>
      <Text color="quiet">{t(entry ? 'suggest.noteForEntry' : 'suggest.note')}</Text>
      <FormField {...field('name')} required autoFocus={!entry && !part} />
      <FormField {...field('category')} required as={ChipsField} options={optionsOf(MOD_CATEGORIES, 'categories')} />
      <FormField {...field('priceInr')} required prefix="₹" inputMode="decimal" hint={t('suggest.priceHint')} />
      <FormField {...field('url')} inputMode="url" autoCapitalize="none" autoCorrect={false} placeholder="https://" />
      <FormField
        {...field('vehicleType')}
        required
        as={ChipsField}
        hint={t('suggest.fitHint')}
        options={optionsOf(VEHICLE_TYPES, 'vehicleTypes')}
      />
      <MakeModelFields
        form={form}
        type={type}
        onPickModel={(listed) => form.api.setFieldValue('vehicleType', listed.type)}
      />
      <FormField {...field('description')} multiline />
    </FormScreen>
  );
}
