import AccountHost from '../../screens/account/AccountHost';

export default {
  chunk: () => import('../chunks/account'),
  Host: AccountHost,
  gate: {
    name: 'DeletionPending',
    when: (user) => Boolean(user.deletionRequestedAt),
  },
  screens: {
    Premium: { path: 'premium' },
    Settings: { path: 'settings' },
    City: { path: 'settings/city' },
    Contact: { path: 'settings/contact' },
    ProblemLog: { path: 'settings/problems' },
    DeleteAccount: { path: 'settings/delete-account' },
    Terms: { path: 'terms' },
    Privacy: { path: 'privacy' },
  },
};
