import AccountHost from '../../screens/account/AccountHost';
import CityScreen from '../../screens/account/CityScreen';
import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen';
import DeletionPendingScreen from '../../screens/account/DeletionPendingScreen';
import LegalScreen from '../../screens/account/LegalScreen';
import PremiumScreen from '../../screens/account/PremiumScreen';
import ProblemLogScreen from '../../screens/account/ProblemLogScreen';
import SettingsScreen from '../../screens/account/SettingsScreen';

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
    ProblemLog: { component: ProblemLogScreen, path: 'settings/problems' },
    DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
    Terms: { component: LegalScreen, path: 'terms' },
    Privacy: { component: LegalScreen, path: 'privacy' },
  },
};
