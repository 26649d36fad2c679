import { billOf, serviceDeletionOps } from '@pahiya/core/maintenance';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { confirm } from '../../components/dialogs';
import { useAccount } from '../../hooks/useAccount';
import { useTables } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';

export default function DeleteServiceButton({ service }) {
  const { t } = useTranslation('service');
  const navigation = useNavigation();
  const tables = useTables();
  const save = useSave();
  const account = useAccount();
  const action = t('visit.delete.action');

  async function erase() {
    const ops = serviceDeletionOps(tables, service);
    const movesReminders = account.preview(ops).reminder !== tables.reminder;
    const effects = [billOf(tables, service.id) && 'expense', movesReminders && 'reminders'].filter(Boolean);
    const message = effects.map((effect) => t(`visit.delete.${effect}`)).join(' ');
    if (message && !(await confirm({ title: t('visit.delete.title'), message, action, danger: true }))) return;
    if (await save(ops, { message: t('visit.deleted'), undoable: true })) navigation.goBack();
  }

  return <IconButton icon={Trash} label={action} onPress={erase} />;
}
