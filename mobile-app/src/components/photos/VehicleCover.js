import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import VehicleArt from '../garage/VehicleArt';
import Photo from './Photo';

/** A vehicle's cover photo, or the drawing of its type. */
export default function VehicleCover({ vehicle, size, style }) {
  if (!vehicle.coverPhotoId) return <VehicleArt type={vehicle.type} style={style} />;
  const drawing = <VehicleArt type={vehicle.type} style={StyleSheet.absoluteFill} />;
  return <Photo id={vehicle.coverPhotoId} size={size} fallback={drawing} style={[styles.cover, style]} />;
}

const styles = StyleSheet.create({ cover: { borderRadius: radius.sm } });
