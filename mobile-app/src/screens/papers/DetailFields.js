import { useTranslation } from 'react-i18next';
import FormField from '../../components/fields/FormField';

export default function DetailFields({ form, type }) {
  const { t } = useTranslation('papers');
  return (
    <>
      <FormField
        form={form}
        name="number"
        label={t('fields.number', { context: type })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField form={form} name="issuer" label={t('fields.issuer', { context: type })} autoCapitalize="words" />
      <FormField form={form} name="helpline" label={t('fields.helpline')} inputMode="tel" />
    </>
  );
}
