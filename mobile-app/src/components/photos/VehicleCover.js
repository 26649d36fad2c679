import { bodyOf } from '@pahiya/core/reminders';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import VehicleArt from '../garage/VehicleArt';
import Photo from './Photo';

/** A vehicle's cover photo, or its drawing. */
export default function VehicleCover({ vehicle, size, style }) {
  if (!vehicle.coverPhotoId) return <VehicleArt type={bodyOf(vehicle)} style={style} />;
  const drawing = <VehicleArt type={bodyOf(vehicle)} style={StyleSheet.absoluteFill} />;
  return <Photo id={vehicle.coverPhotoId} size={size} fallback={drawing} style={[styles.cover, style]} />;
}

const styles = StyleSheet.create({ cover: { borderRadius: radius.sm } });
