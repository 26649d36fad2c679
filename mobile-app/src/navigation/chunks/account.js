export default {
  DeletionPending: () => require('../../screens/account/DeletionPendingScreen').default,
  Premium: () => require('../../screens/account/PremiumScreen').default,
  Settings: () => require('../../screens/account/SettingsScreen').default,
  City: () => require('../../screens/account/CityScreen').default,
  Contact: () => require('../../screens/account/ContactScreen').default,
  ProblemLog: () => require('../../screens/account/ProblemLogScreen').default,
  DeleteAccount: () => require('../../screens/account/DeleteAccountScreen').default,
  Terms: () => require('../../screens/account/LegalScreen').default,
  Privacy: () => require('../../screens/account/LegalScreen').default,
};
