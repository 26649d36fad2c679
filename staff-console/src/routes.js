import Loading from './components/Loading';
import BrokenPage from './pages/BrokenPage';
import MissingPage from './pages/MissingPage';

const page = (path, load) => ({ path, lazy: async () => ({ Component: (await load()).default }) });

export const ROUTES = [
  {
    ...page('/', () => import('./pages/signIn/StaffOnly')),
    ErrorBoundary: BrokenPage,
    HydrateFallback: Loading,
    children: [
      page('', () => import('./pages/dashboard/DashboardPage')),
      page('reports', () => import('./pages/reports/ReportsPage')),
      page('word-list', () => import('./pages/reports/WordListPage')),
      page('users', () => import('./pages/users/UsersPage')),
      page('deletions', () => import('./pages/users/DeletionsPage')),
      page('log', () => import('./pages/log/ActionLogPage')),
      page('catalogue', () => import('./pages/catalogue/CataloguePage')),
      page('catalogue/import', () => import('./pages/catalogue/ImportModsPage')),
      page('catalogue/new', () => import('./pages/catalogue/NewModPage')),
      page('catalogue/:id', () => import('./pages/catalogue/EditModPage')),
      page('suggestions', () => import('./pages/catalogue/SuggestionsPage')),
      page('prices', () => import('./pages/prices/FuelPricesPage')),
      { path: '*', Component: MissingPage },
    ],
  },
];
