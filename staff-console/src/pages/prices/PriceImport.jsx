import { PRICED_FUELS } from '@pahiya/core/prices';
import { PRICE_SHEET } from '@pahiya/core/priceSheets';
import { STATES } from '@pahiya/core/regions';
import { writeSheet } from '@pahiya/core/sheets';
import CsvImportPanel from '../../components/CsvImportPanel';
import { formatDate } from '../../format';
import { formatPrice } from './formatPrice';
import PlaceName from './PlaceName';

const HEADER = ['State', 'City', ...Object.values(PRICED_FUELS).map(({ name }) => name), 'Date'];
const TEMPLATE = writeSheet([HEADER, ...STATES.map(({ name }) => HEADER.map((_, position) => (position ? '' : name)))]);

const COLUMNS = [
  { title: 'Place', show: (row) => <PlaceName place={row} /> },
  { title: 'Fuel', show: ({ fuelType }) => PRICED_FUELS[fuelType].name },
  { title: 'Was', end: true, show: ({ previous }) => (previous ? formatPrice(previous) : '—') },
  { title: 'Price', end: true, show: ({ pricePerUnit }) => formatPrice(pricePerUnit) },
  { title: 'As of', show: ({ fetchedAt }) => formatDate(fetchedAt) },
];

export default function PriceImport() {
  return (
    <CsvImportPanel
      path="/staff/fuel-prices/import"
      noun="prices"
      format={PRICE_SHEET}
      columns={COLUMNS}
      template={TEMPLATE}
      help="In a CSV or Excel file, give a State, a City or both, then a column for each fuel, or a Fuel and a Price column. A row with no city is its state's price. Dates are read day first, and a price with no date is today's."
    />
  );
}
