import Constants from 'expo-constants';
import { Platform } from 'react-native';
import useOnline from '../../hooks/useOnline';
import GoogleRouteMap from './GoogleRouteMap';
import RouteDrawing from './RouteDrawing';

/** A route on Google's map, or drawn by itself with no key or no signal. Takes RouteDrawing's props. */
export default function TripMap(props) {
  const hasMap = useOnline() && Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS];
  return hasMap && props.lines.length ? <GoogleRouteMap {...props} /> : <RouteDrawing {...props} />;
}
