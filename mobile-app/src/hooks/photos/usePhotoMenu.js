import { vehicleName } from '@pahiya/core/vehicles';
import Car from 'lucide-react-native/icons/car';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { choose, showMenu } from '../../components/dialogs';
import { useOwnVehicles } from '../useRecords';
import { useSave } from '../useSave';
import useAskToShare from './useAskToShare';
import usePhotoActions from './usePhotoActions';

/** Gives a function that opens a photo's menu: use as a cover, move, delete. */
export default function usePhotoMenu(photo, { onRemoved }) {
  const { t } = useTranslation('photos');
  const vehicles = useOwnVehicles();
  const save = useSave();
  const askToShare = useAskToShare();
  const { canMove, move, erase } = usePhotoActions();
  const removing = (action) => async () => (await action([photo.id], photo.albumId ?? 'loose')) && onRemoved();

  async function makeCover() {
    const options = vehicles.map((value) => ({ value, label: vehicleName(value) }));
    const vehicle = vehicles.length > 1 ? await choose({ title: t('pickVehicle'), options }) : vehicles[0];
    if (!vehicle) return;
    if (vehicle.isPublic) await askToShare([photo.id]);
    const message = t('viewer.nowCover', { name: vehicleName(vehicle) });
    await save([{ type: 'vehicle', id: vehicle.id, set: { coverPhotoId: photo.id } }], { message });
  }

  return () =>
    showMenu(t('viewer.title'), [
      vehicles.length > 0 && { label: t('viewer.makeCover'), icon: Car, run: makeCover },
      canMove && { label: t('move.action'), icon: FolderInput, run: removing(move) },
      { label: t('erase.action', { count: 1 }), icon: Trash, danger: true, run: removing(erase) },
    ]);
}
