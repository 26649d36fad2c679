export default function VehicleAlbumsTab() {
  return null;
}
