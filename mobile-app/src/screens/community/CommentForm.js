import { commentFields } from '@pahiya/core/community';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import FormField from '../../components/fields/FormField';
import useEntryForm, { useFormState } from '../../hooks/useEntryForm';
import { space, TARGET } from '../../theme';

/** With a comment in `replyTo`, what is sent answers that one. */
export default function CommentForm({ draft, replyTo, onCancelReply, onSend }) {
  const { t } = useTranslation('community');
  const initial = draft.values ?? { text: null };
  const origin = { parentId: replyTo?.id };
  const form = useEntryForm({
    namespace: 'community',
    initial,
    draft: draft.forForm(initial, origin),
    fields: commentFields,
    async onSubmit(values) {
      await draft.send({ values, origin }, (id) => onSend({ id, ...values, ...origin }));
      await draft.forget();
    },
  });
  const isSending = useFormState(form, ({ isSubmitting }) => isSubmitting);
  const isBlank = useFormState(form, ({ values }) => !values.text?.trim());
  const { controls } = form;
  useEffect(() => {
    if (origin.parentId) controls.get('text')?.focus();
  }, [origin.parentId, controls]);

  return (
    <>
      {Boolean(form.refusal) && <Banner tone="bad" message={form.refusal.message} />}
      {replyTo && (
        <Row>
          <Text grow variant="small" color="quiet" numberOfLines={2}>
            {t('comments.replyingTo', { handle: replyTo.author.handle, text: replyTo.text })}
          </Text>
          <IconButton icon={X} color="quiet" label={t('comments.cancelReply')} onPress={onCancelReply} />
        </Row>
      )}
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
