import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { showMenu } from '../../components/dialogs';
import FloatingButton from '../../components/FloatingButton';
import NoVehicles from '../../components/garage/NoVehicles';
import Logo from '../../components/Logo';
import Avatar from '../../components/photos/Avatar';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import SameFillCard from '../../components/sharing/SameFillCard';
import Tappable from '../../components/Tappable';
import { useUser } from '../../hooks/useAccount';
import useAddVehicle from '../../hooks/useAddVehicle';
import { useVehicles } from '../../hooks/useRecords';
import { useIsFirstPull } from '../../hooks/useSyncStatus';
import { TARGET } from '../../theme';
import EarningOffer from '../earnings/EarningOffer';
import PastVehiclesRow from '../ownership/PastVehiclesRow';
import TodaysPayments from '../repeatingCosts/TodaysPayments';
import DueBanner from '../service/DueBanner';
import ReminderBell from '../service/ReminderBell';
import SyncCard from '../sync/SyncCard';
import DailyJobs from './DailyJobs';
import VehicleCard from './VehicleCard';

export default function GarageScreen({ navigation }) {
  const { t } = useTranslation('garage');
  const user = useUser();
  const vehicles = useVehicles();
  const addVehicle = useAddVehicle();
  const isFirstPull = useIsFirstPull();
  const syncCard = <SyncCard onlyIfWaiting onPress={() => navigation.navigate('Sync')} />;

  const openAccountMenu = () =>
    showMenu(`@${user.handle}`, [
      { label: t('yourProfile'), icon: UserRound, run: () => navigation.navigate('Profile', { id: user.id }) },
      { label: t('settings'), icon: Settings, run: () => navigation.navigate('Settings') },
    ]);

  return (
    <Screen
      title={t('appName')}
      leading={<Logo />}
      actions={
        <>
          <ReminderBell />
          <Tappable aria-label={t('accountMenu')} onPress={openAccountMenu}>
            <Avatar user={user} size={TARGET} />
          </Tappable>
        </>
      }
      floating={vehicles.length > 0 && <FloatingButton isQuiet label={t('addVehicle')} onPress={addVehicle} />}
    >
      {vehicles.length === 0 ? (
        <NoVehicles />
      ) : (
        <>
          {/* The figures below are not whole yet, which is said first. */}
          {isFirstPull && syncCard}
          <DailyJobs />
          <SameFillCard />
          <DueBanner />
          <TodaysPayments />
          <EarningOffer />
          <SectionTitle title={t('yourGarage')}>
            <Button kind="link" label={t('allReminders')} onPress={() => navigation.navigate('Reminders')} />
          </SectionTitle>
          {vehicles.map((vehicle) => (
            <VehicleCard key={vehicle.id} vehicle={vehicle} />
          ))}
        </>
      )}
      <PastVehiclesRow />
      {!isFirstPull && syncCard}
    </Screen>
  );
}
