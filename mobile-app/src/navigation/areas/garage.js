import { isOnboarded } from '@pahiya/core/accounts';
import Warehouse from 'lucide-react-native/icons/warehouse';
import OnboardingScreen from '../../screens/account/OnboardingScreen';
import GarageScreen from '../../screens/garage/GarageScreen';
import VehicleDetailScreen from '../../screens/garage/VehicleDetailScreen';
import VehicleFormScreen from '../../screens/garage/VehicleFormScreen';
import SyncScreen from '../../screens/sync/SyncScreen';

export default {
  tab: { name: 'Garage', component: GarageScreen, path: 'garage', icon: Warehouse },
  gate: { name: 'Onboarding', component: OnboardingScreen, when: (user) => !isOnboarded(user) },
  screens: {
    VehicleForm: { component: VehicleFormScreen, path: 'vehicle-form' },
    VehicleDetail: { component: VehicleDetailScreen, path: 'vehicles/:id' },
    Sync: { component: SyncScreen, path: 'sync' },
  },
};
