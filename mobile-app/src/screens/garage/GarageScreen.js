import Navigation from 'lucide-react-native/icons/navigation';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FloatingButton from '../../components/FloatingButton';
import HeroCard from '../../components/HeroCard';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Tappable from '../../components/Tappable';
import { showMenu } from '../../components/dialogs';
import NoVehicles from '../../components/garage/NoVehicles';
import Avatar from '../../components/photos/Avatar';
import { useUser } from '../../hooks/useAccount';
import useAddVehicle from '../../hooks/useAddVehicle';
import { useVehicles } from '../../hooks/useRecords';
import { useIsFirstPull } from '../../hooks/useSyncStatus';
import { TARGET } from '../../theme';
import MonthSpend from '../expenses/MonthSpend';
import DueBanner from '../service/DueBanner';
import ReminderBell from '../service/ReminderBell';
import SyncCard from '../sync/SyncCard';
import QuickTiles from './QuickTiles';
import VehicleCard from './VehicleCard';

export default function GarageScreen({ navigation }) {
  const { t } = useTranslation('garage');
  const user = useUser();
  const vehicles = useVehicles();
  const addVehicle = useAddVehicle();
  const isFirstPull = useIsFirstPull();
  const syncCard = <SyncCard onPress={() => navigation.navigate('Sync')} />;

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
      floating={vehicles.length > 0 && <FloatingButton label={t('addVehicle')} onPress={addVehicle} />}
    >
      {vehicles.length === 0 ? (
        <NoVehicles />
      ) : (
        <>
          {/* The figures below are not whole yet, which is said first. */}
          {isFirstPull && syncCard}
          <HeroCard>
            <MonthSpend />
            <Button icon={Navigation} label={t('startTrip')} onPress={() => navigation.navigate('TripStart')} />
          </HeroCard>
          <QuickTiles />
          <DueBanner />
          <SectionTitle title={t('yourGarage')}>
            <Button kind="link" label={t('allReminders')} onPress={() => navigation.navigate('Reminders')} />
          </SectionTitle>
          {vehicles.map((vehicle) => (
            <VehicleCard key={vehicle.id} vehicle={vehicle} />
          ))}
        </>
      )}
      {!isFirstPull && syncCard}
    </Screen>
  );
}
