import { omitFields, pickFields, RECORD_TYPES } from '@pahiya/core/records';
import { vehicleName } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import MembersWarning from '../../components/sharing/MembersWarning';
import Text from '../../components/Text';
import { useOwnership, useOwnershipOps } from '../../hooks/ownership/useOwnership';
import useEntryForm from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { useFormSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';

const { fields } = RECORD_TYPES.ownership;

function PriceForm({ vehicle, isSale }) {
  const { t } = useTranslation('ownership');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const save = useFormSave();
  const opsFor = useOwnershipOps();
  const ownership = useOwnership(vehicle.id);
  const isSelling = isSale && !vehicle.soldOn;
  const { amount } = format.inputs;

  const form = useEntryForm({
    initial: {
      ...pickFields(ownership, ['boughtOn', 'purchaseInr', 'valueInr', 'saleInr']),
      soldOn: vehicle.soldOn ?? today,
    },
    fields,
    inputs: { purchaseInr: amount, valueInr: amount, saleInr: amount },
    check: ({ boughtOn, soldOn }) => ({
      soldOn: isSale && boughtOn > soldOn && t('sale.beforePurchase', { date: format.fullDate(boughtOn) }),
    }),
    async onSubmit({ soldOn }, changed) {
      const sale = isSelling || changed.soldOn ? [{ type: 'vehicle', id: vehicle.id, set: { soldOn } }] : [];
      const ops = [...sale, ...opsFor(vehicle.id, omitFields(changed, ['soldOn']))];
      if (!(await save(ops, { message: t(isSelling ? 'sale.done' : 'saved') }))) return;
      if (isSelling) navigation.replace('PastVehicle', { vehicleId: vehicle.id });
      else navigation.goBack();
    },
  });
  const price = (name) => ({ form, name, label: t(`fields.${name}`), prefix: '₹', inputMode: 'decimal' });

  return (
    <FormScreen
      form={form}
      title={t(isSale ? 'sale.title' : 'purchase.title')}
      submitLabel={t(isSelling ? 'sale.action' : 'save')}
    >
      <Text color="quiet">{t(isSelling ? 'sale.about' : 'purchase.about', { name: vehicleName(vehicle) })}</Text>
      {isSelling && <MembersWarning vehicleId={vehicle.id} />}
      {isSale && (
        <>
          <FormField form={form} name="soldOn" as={DateField} label={t('fields.soldOn')} max={today} />
          <FormField {...price('saleInr')} hint={t('fields.saleHint')} />
        </>
      )}
      <FormField form={form} name="boughtOn" as={DateField} label={t('fields.boughtOn')} max={today} clearable />
      <FormField {...price('purchaseInr')} />
      {!isSale && <FormField {...price('valueInr')} hint={t('fields.valueHint')} />}
    </FormScreen>
  );
}

/** A vehicle's purchase, with its present value or, once it is sold or is being sold, its sale. */
export default function PriceFormScreen({ route }) {
  const vehicle = useRecord('vehicle', route.params.vehicleId);
  return vehicle ? (
    <PriceForm vehicle={vehicle} isSale={route.name === 'SaleForm' || Boolean(vehicle.soldOn)} />
  ) : (
    <GoneScreen />
  );
}
