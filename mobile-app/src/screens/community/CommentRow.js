import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import Stack from '../../components/Stack';
import { makeStyles, radius, space } from '../../theme';
import Byline from './Byline';
import LinkedText from './LinkedText';
import StatusBanner from './StatusBanner';

/** One that `isCurrent` is the one that was just written or opened. With no `onReply`, it cannot be answered. */
export default function CommentRow({ comment, isIndented, isCurrent, onReply, onMenu }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { author } = comment;
  return (
    <Stack
      gap="xs"
      aria-current={isCurrent || undefined}
      style={[styles.comment, isIndented && styles.reply, isCurrent && styles.current]}
    >
      <Byline author={author} content={comment} size={isIndented ? 24 : 32}>
        {onReply && <IconButton icon={Reply} color="quiet" label={t('comments.replyTo', author)} onPress={onReply} />}
        <IconButton icon={Ellipsis} color="quiet" label={t('menu.comment')} onPress={onMenu} />
      </Byline>
      <StatusBanner content={comment} />
      <LinkedText>{comment.text}</LinkedText>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  comment: {
    marginVertical: space.xs,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderRadius: radius.sm,
  },
  reply: { marginLeft: space.lg },
  current: { backgroundColor: colors.tint },
}));
