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
    TrimTrip: { path: 'trips/:id/trim' },
    NewPlace: { path: 'trips/:id/new-place' },
    TripBillForm: { path: 'trip-bill' },
    ImportTrip: { path: 'import-trip' },
    Tour: { path: 'tours/:id' },
    TourForm: { path: 'tour-form' },
    ShareCard: { path: 'share-card', chunk: () => import('../chunks/community') },
    SavedPlaces: { path: 'places' },
    PlaceForm: { path: 'places/:id' },
  },
};
