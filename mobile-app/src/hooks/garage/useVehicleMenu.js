import { vehicleName } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu } from '../../components/dialogs';
import useAskToShare from '../photos/useAskToShare';
import { useLinkedRecords, useVehicles } from '../useRecords';
import { useSave } from '../useSave';

/** Gives a function that opens a vehicle's menu: set as default, public or private, delete. */
export default function useVehicleMenu(vehicle) {
  const { t } = useTranslation('garage');
  const navigation = useNavigation();
  const save = useSave();
  const askToShare = useAskToShare();
  const buildLog = useLinkedRecords('buildEntry', 'vehicleId', vehicle?.id);
  const [current] = useVehicles();
  const change = (set, message) => save([{ type: 'vehicle', id: vehicle.id, set }], { message: t(message) });
  const ask = (key, danger) =>
    confirm({
      title: t(`${key}.title`, { name: vehicleName(vehicle) }),
      message: t(`${key}.message`),
      action: t(`${key}.action`),
      danger,
    });

  function makeDefault() {
    // Later than the present choice, even if the phone that made it had a fast clock.
    const moment = Math.max(Date.now(), new Date(current.defaultAt).getTime() + 1);
    return change({ defaultAt: new Date(moment).toISOString() }, 'vehicle.nowDefault');
  }

  async function publish() {
    if (!(await ask('vehicle.publish'))) return;
    // Photos that the owner keeps private simply do not show.
    await askToShare([vehicle.coverPhotoId, ...buildLog.flatMap(({ photoIds }) => photoIds)]);
    await change({ isPublic: true }, 'vehicle.nowPublic');
  }

  async function erase() {
    if (!(await ask('vehicle.delete', true))) return;
    const ops = [{ type: 'vehicle', id: vehicle.id, delete: true }];
    if (await save(ops, { message: t('vehicle.deleted'), undoable: true })) navigation.goBack();
  }

  return () =>
    showMenu(vehicleName(vehicle), [
      current !== vehicle && { label: t('vehicle.setDefault'), icon: Star, run: makeDefault },
      vehicle.isPublic
        ? {
            label: t('vehicle.makePrivate'),
            icon: EyeOff,
            run: () => change({ isPublic: false }, 'vehicle.nowPrivate'),
          }
        : { label: t('vehicle.publish.action'), icon: Eye, run: publish },
      { label: t('vehicle.delete.action'), icon: Trash, danger: true, run: erase },
    ]);
}
