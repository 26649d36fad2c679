import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useAsk from '../../hooks/community/useAsk';
import useAttempt from '../../hooks/community/useAttempt';
import { useCommunityActions } from '../../hooks/community/useCommunities';
import useFormat from '../../hooks/useFormat';
import CommunityMark from '../../components/community/CommunityMark';
import JoinButton from '../../components/community/JoinButton';
import describeCommunity from './describeCommunity';

export default function CommunityCard({ community }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const format = useFormat();
  const ask = useAsk();
  const attempt = useAttempt();
  const { leave } = useCommunityActions();
  const { id, name, description, myRole, memberCount, isBanned } = community;

  async function askToLeave() {
    const isLast = memberCount === 1;
    if (!(await ask('quit', { name, context: isLast ? 'last' : myRole }))) return;
    if ((await attempt(leave(id), t('quit.done', { name }))) && isLast) navigation.goBack();
  }

  return (
    <Card>
      <Row gap="md" align={description ? 'flex-start' : 'center'}>
        <CommunityMark community={community} size={64} />
        <Stack gap="xs" grow>
          <Text variant="strong">{describeCommunity(t, format, community)}</Text>
          {Boolean(description) && <Text color="quiet">{description}</Text>}
        </Stack>
      </Row>
      {isBanned && <Banner message={t('errors.banned')} />}
      {myRole ? (
        <Row between>
          <Badge label={t(`youAre.${myRole}`)} />
          <Button kind="link" label={t('quit.action')} onPress={askToLeave} />
        </Row>
      ) : (
        <JoinButton community={community} />
      )}
    </Card>
  );
}
