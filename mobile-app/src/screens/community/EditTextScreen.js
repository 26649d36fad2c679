import { commentFields, hasContent, postFields } from '@pahiya/core/community';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import FormField from '../../components/fields/FormField';
import { toast } from '../../components/toast';
import { useCommentActions, useComments } from '../../hooks/community/useComments';
import { usePost, usePostActions } from '../../hooks/community/usePosts';
import { useUser } from '../../hooks/useAccount';
import useEntryForm from '../../hooks/useEntryForm';
import UnloadedScreen from './UnloadedScreen';

function TextForm({ title, label, content, field, save }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const user = useUser();
  const form = useEntryForm({
    namespace: 'community',
    initial: { text: content.text },
    fields: { text: field },
    check: ({ text }) => ({ text: !hasContent({ ...content, text }) && t('editing.empty') }),
    async onSubmit({ text }) {
      const { status } = await save(content.id, text);
      toast.success(t(status === 'visible' ? 'saved' : 'compose.inReview'));
      navigation.goBack();
    },
  });
  if (content.authorId !== user.id) return <GoneScreen />;
  return (
    <FormScreen form={form} title={title} submitLabel={t('save')}>
      <FormField
        form={form}
        name="text"
        multiline
        autoFocus
        style={styles.text}
        label={label}
        hint={t('editing.hint')}
      />
    </FormScreen>
  );
}

function EditPost({ id }) {
  const { t } = useTranslation('community');
  const query = usePost(id);
  const { edit } = usePostActions();
  const title = t('editing.post');
  if (!query.data) return <UnloadedScreen title={title} query={query} />;
  return <TextForm title={title} label={t('compose.text')} content={query.data} field={postFields.text} save={edit} />;
}

function EditComment({ id, commentId }) {
  const { t } = useTranslation('community');
  const { query, items } = useComments(id, commentId);
  const { edit } = useCommentActions(id);
  const comment = items.find((one) => one.id === commentId);
  const title = t('editing.comment');
  if (!comment) return <UnloadedScreen title={title} query={query} />;
  return (
    <TextForm title={title} label={t('comments.yours')} content={comment} field={commentFields.text} save={edit} />
  );
}

/** Edits the text of a post, or with a `commentId`, of that comment on it. */
export default function EditTextScreen({ route: { params } }) {
  return params.commentId ? <EditComment {...params} /> : <EditPost {...params} />;
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
