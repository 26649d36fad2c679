import { commentFields } from '@pahiya/core/community';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row from '../../components/Row';
import FormField from '../../components/fields/FormField';
import useEntryForm, { useFormState } from '../../hooks/useEntryForm';
import { space, TARGET } from '../../theme';

export default function CommentForm({ draft, onSend }) {
  const { t } = useTranslation('community');
  const initial = draft.values ?? { text: null };
  const form = useEntryForm({
    namespace: 'community',
    initial,
    draft: draft.forForm(initial),
    fields: commentFields,
    async onSubmit(values) {
      await draft.send({ values }, (id) => onSend({ id, ...values }));
      await draft.forget();
    },
  });
  const isSending = useFormState(form, ({ isSubmitting }) => isSubmitting);
  const isBlank = useFormState(form, ({ values }) => !values.text?.trim());

  return (
    <>
      {Boolean(form.refusal) && <Banner tone="bad" message={form.refusal.message} />}
      <Row align="flex-end">
        <FormField
          form={form}
          name="text"
          grow
          unlabelled
          multiline
          readOnly={isSending}
          label={t('comments.write')}
          placeholder={t('comments.write')}
          style={styles.text}
        />
        <Button label={t('comments.send')} disabled={isBlank} onPress={form.submit} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // A phone's field grows with its text by itself. A browser's has to be told to.
  text: {
    minHeight: TARGET,
    maxHeight: 120,
    paddingVertical: space.md + 2,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
