import { billOf, serviceDeletionOps } from '@pahiya/core/service';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { confirm } from '../../components/dialogs';
import { useTables } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';

export default function DeleteServiceButton({ service }) {
  const { t } = useTranslation('service');
  const [navigation, tables, save] = [useNavigation(), useTables(), useSave()];
  const action = t('visit.delete.action');

  async function erase() {
    const ops = serviceDeletionOps(tables, service);
    const effects = [billOf(tables, service.id) && 'expense', ops.length > 1 && 'reminders'].filter(Boolean);
    const message = effects.map((effect) => t(`visit.delete.${effect}`)).join(' ');
    if (message && !(await confirm({ title: t('visit.delete.title'), message, action, danger: true }))) return;
    if (await save(ops, { message: t('visit.deleted'), undoable: true })) navigation.goBack();
  }

  return <IconButton icon={Trash} label={action} onPress={erase} />;
}
