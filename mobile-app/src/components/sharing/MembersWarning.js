import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useOthersNames } from '../../hooks/sharing/usePeople';
import Banner from '../Banner';

/** Tells an owner who will lose a vehicle that they are about to sell; or with no id, any of theirs. */
export default function MembersWarning({ vehicleId }) {
  const { t } = useTranslation('sharing');
  const names = useOthersNames(vehicleId);
  return names ? (
    <Banner icon={Users} message={t(vehicleId ? 'affected.vehicle' : 'affected.account', { names })} />
  ) : null;
}
