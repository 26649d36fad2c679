import { isOnboarded } from '@pahiya/core/accounts';
import Warehouse from 'lucide-react-native/icons/warehouse';
import OnboardingScreen from '../../screens/account/OnboardingScreen';
import GarageScreen from '../../screens/garage/GarageScreen';

export default {
  chunk: () => import('../chunks/garage'),
  tab: { name: 'Garage', component: GarageScreen, path: 'garage', icon: Warehouse },
  gate: { name: 'Onboarding', component: OnboardingScreen, when: (user) => !isOnboarded(user) },
  screens: {
    VehicleForm: { path: 'vehicle-form' },
    VehicleDetail: { path: 'vehicles/:id' },
    Sync: { path: 'sync' },
  },
};
