import { fuelsBoughtBy } from '@pahiya/core/fuel';
import { vehicleName } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import { choose, confirm } from '../../components/dialogs';
import { toast } from '../../components/toast';
import { failureMessage } from '../../i18n/messages';
import { opsMovedTo } from '../../offline/conflicts';
import { useAccount } from '../useAccount';
import { useTables, useVehicles } from '../useRecords';
import { useSave } from '../useSave';

/** What an owner can do with one stopped change. `move` is absent unless its entries could go to another vehicle. */
export default function useChangeActions(change) {
  const { t } = useTranslation('sync');
  const account = useAccount();
  const tables = useTables();
  const save = useSave();

  const showFailure = (error) => toast.error(failureMessage(t, error));
  const discard = () => account.discard(change.id).catch(showFailure);

  function canTake({ id, fuelType }) {
    const moved = opsMovedTo(id, change, tables);
    const isWrongFuel = ({ type, set }) =>
      type === 'expense' && set?.fuelType && !fuelsBoughtBy(fuelType).includes(set.fuelType);
    return moved && !moved.some(isWrongFuel);
  }
  const options = useVehicles()
    .filter(canTake)
    .map((vehicle) => ({ value: vehicle.id, label: vehicleName(vehicle) }));

  async function move() {
    const vehicleId = await choose({ title: t('pickVehicle'), options });
    if (vehicleId) await save(opsMovedTo(vehicleId, change, tables), { replacing: change.id });
  }

  async function askToDiscard() {
    const count = account.lostWith(change.id);
    const message = count ? t('discard.withOthers', { count }) : t('discard.alone');
    if (await confirm({ title: t('discard.title'), message, action: t('discard.action'), danger: true })) {
      await discard();
    }
  }

  return {
    askToDiscard,
    move: options.length ? move : undefined,
    retry: () => account.retry(({ id }) => id === change.id).catch(showFailure),
    chooseMine: () => account.insist(change.id).catch(showFailure),
    /** Both sides are on show, so this asks again only if more would go than is. */
    chooseTheirs: () => (account.lostWith(change.id) ? askToDiscard() : discard()),
  };
}
