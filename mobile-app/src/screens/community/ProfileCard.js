import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import Avatar from '../../components/photos/Avatar';
import useFormat from '../../hooks/useFormat';
import { TARGET } from '../../theme';
import FollowButton from './FollowButton';

export default function ProfileCard({ profile, isOwn }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const format = useFormat();
  const sides = { followers: profile.followerCount, following: profile.followingCount };

  return (
    <HeroCard>
      <Row gap="md">
        <Avatar user={profile} size={64} />
        <Stack gap="none" grow>
          <Text variant="heading">{profile.displayName ?? profile.handle}</Text>
          <Text color="quiet">{`@${profile.handle}`}</Text>
        </Stack>
      </Row>
      <Row wrap>
        <Figure label={t('views.posts')} value={format.number(profile.postCount)} style={styles.count} />
        {Object.entries(sides).map(([side, count]) => (
          <Tappable
            key={side}
            onPress={() => navigation.navigate('Follows', { id: profile.id, side })}
            style={styles.count}
          >
            <Figure label={t(`profile.${side}`)} value={format.number(count)} />
          </Tappable>
        ))}
      </Row>
      {isOwn ? (
        <Button
          small
          kind="outline"
          icon={Pencil}
          label={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      ) : (
        <FollowButton person={profile} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, minHeight: TARGET } });
