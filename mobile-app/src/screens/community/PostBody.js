import { hasContent } from '@pahiya/core/community';
import { bodyOf } from '@pahiya/core/reminders';
import { vehicleName } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hammer from 'lucide-react-native/icons/hammer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import VehicleArt from '../../components/garage/VehicleArt';
import PhotoStrip from '../../components/photos/PhotoStrip';
import { space, TARGET } from '../../theme';
import LinkedText from './LinkedText';
import StoryCard from './StoryCard';
import StoryRoute from './StoryRoute';

const LINES_IN_LISTS = 8;

/** What a post says and shows. In a list it is cut short and `onOpen` leads to the whole of it. */
export default function PostBody({ post, onOpen }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { author, kind, text, photoIds, vehicle, story } = post;
  const Frame = onOpen ? Tappable : View;
  const isBuild = kind === 'build';
  const showsVehicle = vehicle && !(story && onOpen);

  return (
    <>
      {!hasContent(post) && <Text color="quiet">{t('post.emptied')}</Text>}
      {Boolean(text || story) && (
        <Frame style={styles.words} {...(onOpen && { role: 'link', onPress: onOpen })}>
          {Boolean(text) &&
            (onOpen ? <Text numberOfLines={LINES_IN_LISTS}>{text}</Text> : <LinkedText>{text}</LinkedText>)}
          {story && <StoryCard story={story} vehicle={vehicle} />}
          {isBuild && vehicle && !photoIds.length && <VehicleArt type={bodyOf(vehicle)} style={styles.art} />}
        </Frame>
      )}
      {story && !onOpen && <StoryRoute story={story} />}
      <PhotoStrip ids={photoIds} />
      {isBuild && !vehicle && <Badge tone="link" label={t('kinds.build')} />}
      {showsVehicle && (
        <Row>
          <Chip
            icon={isBuild ? Hammer : undefined}
            trailingIcon={ChevronRight}
            label={isBuild ? t('post.buildLogOf', { name: vehicle.model }) : vehicleName(vehicle)}
            onPress={() => navigation.navigate('PublicVehicle', { ownerId: author.id, id: vehicle.id })}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: TARGET, justifyContent: 'center', gap: space.sm },
  art: { height: 168 },
});
