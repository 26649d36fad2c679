import Route from 'lucide-react-native/icons/route';
import TripHost from '../../screens/trips/TripHost';

export default {
  chunk: () => import('../chunks/trips'),
  tab: { name: 'Trips', path: 'trips', icon: Route },
  Host: TripHost,
  screens: {
    TripStart: { path: 'trip-start' },
    TripLive: { path: 'trip-live', chunk: () => import('../chunks/gestures') },
    ManualTrip: { path: 'manual-trip' },
    TripDetail: { path: 'trips/:id' },
    TripSummary: { path: 'trips/:id/summary' },
    TripForm: { path: 'trips/:id/edit' },
    SavedPlaces: { path: 'places' },
    PlaceForm: { path: 'places/:id' },
  },
};
