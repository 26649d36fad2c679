import { isOnboarded } from '@pahiya/core/accounts';
import Warehouse from 'lucide-react-native/icons/warehouse';
import GarageScreen from '../../screens/garage/GarageScreen';
import OnboardingScreen from '../../screens/onboarding/OnboardingScreen';
import SyncScreen from '../../screens/sync/SyncScreen';
import VehicleDetailScreen from '../../screens/vehicles/VehicleDetailScreen';
import VehicleFormScreen from '../../screens/vehicles/VehicleFormScreen';

export default {
  tab: { name: 'Garage', component: GarageScreen, path: 'garage', icon: Warehouse },
  gate: { name: 'Onboarding', component: OnboardingScreen, when: (user) => !isOnboarded(user) },
  screens: {
    VehicleForm: { component: VehicleFormScreen, path: 'vehicle-form' },
    VehicleDetail: { component: VehicleDetailScreen, path: 'vehicles/:id' },
    Sync: { component: SyncScreen, path: 'sync' },
  },
};
