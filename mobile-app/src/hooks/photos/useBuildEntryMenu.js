import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu } from '../../components/dialogs';
import useFormat from '../useFormat';
import { useSave } from '../useSave';

/** Gives a function that opens a build entry's menu: edit, share as a post, suggest for the catalogue, delete. */
export default function useBuildEntryMenu({ id, title, vehicleId, modId, expenseId, costInr, photoIds }) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const save = useSave();
  const format = useFormat();
  const share = () => navigation.navigate('Compose', { kind: 'build', buildEntryId: id, vehicleId });
  const suggest = () => navigation.navigate('ModSuggestionForm', { buildEntryId: id });

  async function erase() {
    const effects = [
      expenseId && t('build.erase.expense', { amount: format.inr(costInr) }),
      photoIds.length && t('build.erase.photos'),
    ];
    const message = effects.filter(Boolean).join(' ');
    const question = { title: t('build.erase.title'), message, action: t('build.erase.action'), danger: true };
    if (message && !(await confirm(question))) return;
    await save([{ type: 'buildEntry', id, delete: true }], { message: t('build.erase.done'), undoable: true });
  }

  return () =>
    showMenu(title, [
      { label: t('edit'), icon: Pencil, run: () => navigation.navigate('BuildEntryForm', { id }) },
      { label: t('build.share'), icon: Share2, run: share },
      !modId && { label: t('mods:suggest.fromEntry'), icon: Sparkles, run: suggest },
      { label: t('build.erase.action'), icon: Trash, danger: true, run: erase },
    ]);
}
