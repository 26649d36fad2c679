import { mayApply } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { ON_DEVICE, useWhereIs } from '../../hooks/papers/useCopyFiles';
import { useUser } from '../../hooks/useAccount';
import { useSave } from '../../hooks/useSave';
import { radius } from '../../theme';
import CopyImage from './CopyImage';

export default function CopyRow({ paper, copy }) {
  const { t } = useTranslation('papers');
  const navigation = useNavigation();
  const save = useSave();
  const { id, type, format } = copy;
  const where = useWhereIs()(copy);
  const isPhoto = format === 'jpg';
  const name = t(isPhoto ? 'photoName' : 'pdfName', { place: paper.copies.indexOf(copy) + 1 });
  const deletion = { type, id, delete: true };
  const mayErase = mayApply(deletion, copy, useUser().id);
  const erase = () => save([deletion], { message: t('erase.copyDone'), undoable: true });
  return (
    <Row gap="none">
      <Stack grow>
        <ListRow
          icon={ON_DEVICE.includes(where) ? !isPhoto && FileText : CloudDownload}
          leading={<CopyImage id={id} style={styles.thumb} />}
          title={name}
          subtitle={t(`where.${where}`)}
          trailing={null}
          onPress={() => navigation.navigate('PaperViewer', { paperId: paper.id, id })}
        />
      </Stack>
      {mayErase && <IconButton icon={Trash} color="quiet" label={t('erase.copy', { name })} onPress={erase} />}
    </Row>
  );
}

const styles = StyleSheet.create({ thumb: { width: 40, height: 40, borderRadius: radius.sm } });
