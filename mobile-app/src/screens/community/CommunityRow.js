import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { useModerating } from '../../hooks/community/useModeration';
import useFormat from '../../hooks/useFormat';
import CommunityMark from '../../components/community/CommunityMark';
import describeCommunity from './describeCommunity';
import JoinButton from '../../components/community/JoinButton';

export default function CommunityRow({ community }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const format = useFormat();
  const { waiting } = useModerating(community);
  const reports = waiting ? <Badge tone="due" label={t('review.waiting', { waiting })} /> : undefined;
  return (
    <Row>
      <Stack grow>
        <ListRow
          leading={<CommunityMark community={community} size={48} />}
          title={community.name}
          subtitle={describeCommunity(t, format, community)}
          trailing={community.myRole ? reports : null}
          onPress={() => navigation.navigate('CommunityPage', { id: community.id })}
        />
      </Stack>
      {!community.myRole && <JoinButton kind="outline" community={community} />}
    </Row>
  );
}
