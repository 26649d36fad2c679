import FolderInput from 'lucide-react-native/icons/folder-input';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import usePhotoActions from '../../hooks/photos/usePhotoActions';
import useBusy from '../../hooks/useBusy';
import { space } from '../../theme';

/** What can be done to the selected photos of an album. `onDone` follows an action that was carried out. */
export default function SelectionBar({ ids, albumId, onDone }) {
  const { t } = useTranslation('photos');
  const { canMove, move, setShared, erase } = usePhotoActions();
  const [isBusy, act] = useBusy(async (run) => (await run()) && onDone());

  const actions = [
    { name: 'share', icon: Users, run: () => setShared(ids, true) },
    { name: 'unshare', icon: Lock, run: () => setShared(ids, false) },
    canMove && { name: 'move', icon: FolderInput, run: () => move(ids, albumId) },
    { name: 'erase', icon: Trash, color: 'bad', run: () => erase(ids) },
  ].filter(Boolean);

  return (
    <Row align="stretch">
      {actions.map(({ name, icon, color = 'link', run }) => (
        <Card key={name} disabled={isBusy || !ids.length} onPress={() => act(run)} style={styles.action}>
          <Icon icon={icon} color={color} />
          <Text variant="tag" align="center">
            {t(`select.${name}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: 0, paddingVertical: space.sm },
});
