import { isOwnedBy } from '@pahiya/core/records';
import { vehicleName } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Handshake from 'lucide-react-native/icons/handshake';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { confirm, showMenu } from '../../components/dialogs';
import { useEarningVehicles, useSetEarns } from '../ownership/useOwnership';
import useAskToShare from '../photos/useAskToShare';
import { useOthersNames } from '../sharing/usePeople';
import { useUser } from '../useAccount';
import { useLinkedRecords, useVehicles } from '../useRecords';
import { useSave } from '../useSave';

/** Gives a function that opens a vehicle's menu. */
export default function useVehicleMenu(vehicle) {
  const { t } = useTranslation('garage');
  const navigation = useNavigation();
  const user = useUser();
  const save = useSave();
  const askToShare = useAskToShare();
  const buildLog = useLinkedRecords('buildEntry', 'vehicleId', vehicle?.id);
  const [current] = useVehicles();
  const earns = useEarningVehicles().includes(vehicle);
  const names = useOthersNames(vehicle?.id);
  const setEarns = useSetEarns();
  const opener = (screen) => () => navigation.navigate(screen, { vehicleId: vehicle.id });
  const change = (set, message) => save([{ type: 'vehicle', id: vehicle.id, set }], { message: t(message) });
  const ask = (key, { danger, warning } = {}) =>
    confirm({
      title: t(`${key}.title`, { name: vehicleName(vehicle) }),
      message: [t(`${key}.message`), warning].filter(Boolean).join('\n\n'),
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
    const warning = names && t('sharing:affected.vehicle', { names });
    if (!(await ask('vehicle.delete', { danger: true, warning }))) return;
    const ops = [{ type: 'vehicle', id: vehicle.id, delete: true }];
    if (await save(ops, { message: t('vehicle.deleted'), undoable: true })) navigation.goBack();
  }

  const ofPresentVehicle = () => [
    current !== vehicle && { label: t('vehicle.setDefault'), icon: Star, run: makeDefault },
    {
      label: t(earns ? 'earnings:earns.stop' : 'earnings:earns.label'),
      icon: IndianRupee,
      run: () => setEarns(vehicle.id, !earns),
    },
    { label: t('repeatingCosts:title'), icon: Repeat, run: opener('RepeatingCosts') },
    {
      label: t(names ? 'sharing:members.title' : 'sharing:menu', { vehicle: vehicle.model }),
      icon: Users,
      run: opener('Members'),
    },
  ];

  const ofOwner = () => [
    vehicle.isPublic
      ? {
          label: t('vehicle.makePrivate'),
          icon: EyeOff,
          run: () => change({ isPublic: false }, 'vehicle.nowPrivate'),
        }
      : { label: t('vehicle.publish.action'), icon: Eye, run: publish },

    vehicle.soldOn
      ? { label: t('ownership:past.menu'), icon: Handshake, run: opener('PastVehicle') }
      : { label: t('ownership:sale.menu'), icon: Handshake, run: opener('SaleForm') },
    { label: t('vehicle.delete.action'), icon: Trash, danger: true, run: erase },
  ];

  return () =>
    showMenu(vehicleName(vehicle), [
      ...(vehicle.soldOn ? [] : ofPresentVehicle()),
      { label: t('ownership:cost.title'), icon: ChartPie, run: opener('CostToOwn') },
      ...(isOwnedBy(vehicle, user.id) ? ofOwner() : []),
    ]);
}
