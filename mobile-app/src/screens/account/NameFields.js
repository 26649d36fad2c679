import { useTranslation } from 'react-i18next';
import FormField from '../../components/fields/FormField';

/** A form's `displayName` and `handle`. Other props go to the name's field. */
export default function NameFields({ form, ...name }) {
  const { t } = useTranslation('garage');
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        {...name}
      />
      <FormField
        form={form}
        name="handle"
        label={t('profile.handle')}
        hint={t('profile.handleHint')}
        prefix="@"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
