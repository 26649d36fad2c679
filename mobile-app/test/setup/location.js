// The native side of location and maps. Tests steer it through ../support/gps.js.
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
    LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS',
  },
  startActivityAsync: jest.fn(async () => ({})),
}));

jest.mock('expo-location', () => {
  const { Accuracy, ActivityType } = jest.requireActual('expo-location');
  let hasStarted = false;
  return {
    Accuracy,
    ActivityType,
    getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    hasServicesEnabledAsync: jest.fn(async () => true),
    enableNetworkProviderAsync: jest.fn(() => Promise.reject(new Error('Declined'))),
    getCurrentPositionAsync: jest.fn(() => Promise.reject(new Error('No signal'))),
    hasStartedLocationUpdatesAsync: async () => hasStarted,
    startLocationUpdatesAsync: jest.fn(async () => void (hasStarted = true)),
    stopLocationUpdatesAsync: jest.fn(async () => void (hasStarted = false)),
  };
});

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateToRegion() {}

    render() {
      return createElement('MapView', this.props);
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline', PROVIDER_GOOGLE: 'google' };
});
