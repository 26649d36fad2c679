import Route from 'lucide-react-native/icons/route';
import JournalScreen from '../../screens/trips/JournalScreen';
import ManualTripScreen from '../../screens/trips/ManualTripScreen';
import PlaceFormScreen from '../../screens/trips/PlaceFormScreen';
import SavedPlacesScreen from '../../screens/trips/SavedPlacesScreen';
import TripDetailScreen from '../../screens/trips/TripDetailScreen';
import TripFormScreen from '../../screens/trips/TripFormScreen';
import TripHost from '../../screens/trips/TripHost';
import TripLiveScreen from '../../screens/trips/TripLiveScreen';
import TripStartScreen from '../../screens/trips/TripStartScreen';
import TripSummaryScreen from '../../screens/trips/TripSummaryScreen';

export default {
  tab: { name: 'Trips', component: JournalScreen, path: 'trips', icon: Route },
  Host: TripHost,
  screens: {
    TripStart: { component: TripStartScreen, path: 'trip-start' },
    TripLive: { component: TripLiveScreen, path: 'trip-live' },
    ManualTrip: { component: ManualTripScreen, path: 'manual-trip' },
    TripDetail: { component: TripDetailScreen, path: 'trips/:id' },
    TripSummary: { component: TripSummaryScreen, path: 'trips/:id/summary' },
    TripForm: { component: TripFormScreen, path: 'trips/:id/edit' },
    SavedPlaces: { component: SavedPlacesScreen, path: 'places' },
    PlaceForm: { component: PlaceFormScreen, path: 'places/:id' },
  },
};
