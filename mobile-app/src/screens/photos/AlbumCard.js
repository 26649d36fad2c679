import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import Photo from '../../components/photos/Photo';
import { usePhotosIn } from '../../hooks/photos/usePhotos';
import { useRecord } from '../../hooks/useRecords';
import { makeStyles, radius } from '../../theme';

export default function AlbumCard({ album }) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const photos = usePhotosIn(album.id);
  const vehicle = useRecord('vehicle', album.vehicleId);
  const shared = photos.filter(({ isShared }) => isShared).length;

  return (
    <Card testID="album-card" style={styles.card} onPress={() => navigation.navigate('Album', { id: album.id })}>
      {photos.length ? (
        <Photo id={photos[0].id} style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.blank]}>
          <Icon icon={Images} color="link" size={28} />
        </View>
      )}
      <Stack gap="xs" grow>
        <Row between>
          <Text variant="name" numberOfLines={2}>
            {album.name}
          </Text>
          <SyncMark id={album.id} />
        </Row>
        <Text variant="small" color="quiet">
          {[t('count', { count: photos.length }), vehicle?.model].filter(Boolean).join(' · ')}
        </Text>
        {photos.length > 0 && (
          <Badge tone={shared ? 'link' : 'quiet'} label={shared ? t('album.shared', { shared }) : t('album.private')} />
        )}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  cover: { width: '34%', height: 88, borderRadius: radius.sm },
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
}));
