import { COLLECTIONS } from '@pahiya/core/photos';
import { useNavigation } from '@react-navigation/native';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import Images from 'lucide-react-native/icons/images';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { space } from '../../theme';

const ICONS = { all: Images, loose: FolderMinus, shared: Users };

/** The collections that every owner has, side by side, so that the albums start on the first screen. */
export default function CollectionTiles({ photos }) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  return (
    <Row align="stretch">
      {Object.entries(COLLECTIONS).map(([id, holds]) => (
        <Card key={id} onPress={() => navigation.navigate('Album', { id })} style={styles.tile}>
          <Icon icon={ICONS[id]} color="link" />
          <Text variant="tag" align="center">
            {t(`collections.${id}.name`)}
          </Text>
          <Text variant="small" color="quiet" align="center">
            {t('count', { count: photos.filter(holds).length })}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'space-between', gap: 2, paddingHorizontal: space.xs },
});
