import PremiumScreen from '../../screens/premium/PremiumScreen';
import AccountHost from '../../screens/settings/AccountHost';
import CityScreen from '../../screens/settings/CityScreen';
import DeleteAccountScreen from '../../screens/settings/DeleteAccountScreen';
import DeletionPendingScreen from '../../screens/settings/DeletionPendingScreen';
import LegalScreen from '../../screens/settings/LegalScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';

export default {
  Host: AccountHost,
  gate: {
    name: 'DeletionPending',
    component: DeletionPendingScreen,
    when: (user) => Boolean(user.deletionRequestedAt),
  },
  screens: {
    Premium: { component: PremiumScreen, path: 'premium' },
    Settings: { component: SettingsScreen, path: 'settings' },
    City: { component: CityScreen, path: 'settings/city' },
    DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
    Terms: { component: LegalScreen, path: 'terms' },
    Privacy: { component: LegalScreen, path: 'privacy' },
  },
};
