import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import useFormat from '../../hooks/useFormat';
import CommunityMark from './CommunityMark';
import describeCommunity from './describeCommunity';
import JoinButton from './JoinButton';

export default function CommunityRow({ community }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Row>
      <Stack grow>
        <ListRow
          leading={<CommunityMark community={community} size={48} />}
          title={community.name}
          subtitle={describeCommunity(t, format, community)}
          trailing={community.myRole ? undefined : null}
          onPress={() => navigation.navigate('CommunityPage', { id: community.id })}
        />
      </Stack>
      {!community.myRole && <JoinButton kind="outline" community={community} />}
    </Row>
  );
}
