export default {
  Trips: () => require('../../screens/trips/JournalScreen').default,
  TripStart: () => require('../../screens/trips/TripStartScreen').default,
  ManualTrip: () => require('../../screens/trips/ManualTripScreen').default,
  TripDetail: () => require('../../screens/trips/TripDetailScreen').default,
  TripSummary: () => require('../../screens/trips/TripSummaryScreen').default,
  TripForm: () => require('../../screens/trips/TripFormScreen').default,
  SavedPlaces: () => require('../../screens/trips/SavedPlacesScreen').default,
  PlaceForm: () => require('../../screens/trips/PlaceFormScreen').default,
};
