import { commentFields } from '@pahiya/core/community';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/fields/FormField';
import Row from '../../components/Row';
import { useKeptIn } from '../../hooks/community/useDraft';
import useEntryForm from '../../hooks/useEntryForm';
import { TARGET } from '../../theme';

export default function CommentForm({ draft, onSend }) {
  const { t } = useTranslation('community');
  const form = useEntryForm({
    namespace: 'community',
    initial: draft.values ?? { text: null },
    fields: commentFields,
    async onSubmit(values) {
      await onSend({ id: draft.idFor(values), ...values });
      await draft.forget();
    },
  });
  useKeptIn(draft, form);

  return (
    <>
      {Boolean(form.refusal) && <Banner tone="bad" message={form.refusal.message} />}
      <Row>
        <FormField
          form={form}
          name="text"
          grow
          unlabelled
          multiline
          label={t('comments.write')}
          placeholder={t('comments.write')}
          style={styles.text}
        />
        <Button small label={t('comments.send')} onPress={form.submit} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ text: { minHeight: TARGET, maxHeight: 120 } });
