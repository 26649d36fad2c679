import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { useSave } from '../../hooks/useSave';

export default function DeleteReadingButton({ reading }) {
  const { t } = useTranslation('odometer');
  const navigation = useNavigation();
  const save = useSave();

  async function erase() {
    const ops = [{ type: 'reading', id: reading.id, delete: true }];
    if (await save(ops, { message: t('edit.deleted'), undoable: true })) navigation.goBack();
  }
  return <IconButton icon={Trash} label={t('edit.delete')} onPress={erase} />;
}
