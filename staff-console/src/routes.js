import Loading from './components/Loading';
import BrokenPage from './pages/BrokenPage';
import MissingPage from './pages/MissingPage';
import StaffOnly from './pages/signIn/StaffOnly';

const page = (path, load) => ({ path, lazy: async () => ({ Component: (await load()).default }) });

export const ROUTES = [
  {
    Component: StaffOnly,
    ErrorBoundary: BrokenPage,
    HydrateFallback: Loading,
    children: [page('prices', () => import('./pages/prices/FuelPricesPage')), { path: '*', Component: MissingPage }],
  },
];
