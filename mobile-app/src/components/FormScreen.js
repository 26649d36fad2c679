import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormState } from '../hooks/useEntryForm';
import { confirm } from './dialogs';
import SubmitButton from './fields/SubmitButton';
import Screen from './Screen';

/** A Screen for a useEntryForm form: its button stays above the keyboard, and leaving asks before losing anything. */
export default function FormScreen({ form, submitLabel, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDirty = useFormState(form, ({ values }) => form.isDirty(values));

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      action: t('leave.action'),
      cancel: t('leave.cancel'),
    };
    // An action that `keepsTyped` carries the form's values on to the next screen.
    const losesNothing = form.api.state.isSubmitting || data.action.keepsTyped;
    if (losesNothing || (await confirm({ ...question, danger: true }))) navigation.dispatch(data.action);
  });

  // A reload or a closed tab never reaches the navigator, so the browser asks.
  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return undefined;
    const ask = (event) => event.preventDefault();
    globalThis.addEventListener('beforeunload', ask);
    return () => globalThis.removeEventListener('beforeunload', ask);
  }, [isDirty]);

  return <Screen footer={<SubmitButton form={form} label={submitLabel} />} {...props} />;
}
