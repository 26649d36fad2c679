import VehicleArt from '../vehicles/VehicleArt';

export default function VehicleCover({ vehicle, style }) {
  return <VehicleArt type={vehicle.type} style={style} />;
}
