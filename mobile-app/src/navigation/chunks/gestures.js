// Every screen that uses Reanimated or Gesture Handler. What two chunks share is fetched before Garage, and those
// libraries would add a third to it.
export default {
  PaperViewer: () => require('../../screens/papers/PaperViewerScreen').default,
  PhotoViewer: () => require('../../screens/photos/PhotoViewerScreen').default,
  TripLive: () => require('../../screens/trips/TripLiveScreen').default,
};
