import Users from 'lucide-react-native/icons/users';
import IconTile from '../IconTile';
import VehicleArt from '../garage/VehicleArt';

export default function CommunityMark({ community, size }) {
  if (!community.vehicleType) return <IconTile icon={Users} size={size} />;
  return <VehicleArt type={community.vehicleType} style={{ width: size, height: size, padding: 2 }} />;
}
