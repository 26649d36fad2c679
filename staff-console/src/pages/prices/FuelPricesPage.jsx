export default function FuelPricesPage() {
  return null;
}
