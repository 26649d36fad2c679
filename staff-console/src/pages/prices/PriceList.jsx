import { Fuel, Pencil } from 'lucide-react';
import { useState } from 'react';
import { PRICED_FUELS } from '@pahiya/core/prices';
import { usePages } from '../../api/queries';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import SearchField from '../../components/SearchField';
import Table from '../../components/Table';
import { formatDate } from '../../format';
import { formatPrice } from './formatPrice';
import PlaceName from './PlaceName';

const PRICE_COLUMNS = Object.entries(PRICED_FUELS).map(([fuelType, { name }]) => ({
  title: name,
  end: true,
  show({ prices }) {
    const price = prices.find((one) => one.fuelType === fuelType);
    if (!price) return <span className="text-quiet">—</span>;
    return (
      <>
        <div className="font-semibold tabular-nums">{formatPrice(price.pricePerUnit)}</div>
        <div className="text-xs text-quiet">{formatDate(price.fetchedAt)}</div>
      </>
    );
  },
}));

export default function PriceList({ onEdit }) {
  const [q, setQ] = useState('');
  const places = usePages('/staff/fuel-prices', { q });
  const columns = [
    { title: 'Place', show: (place) => <PlaceName place={place} /> },
    ...PRICE_COLUMNS,
    {
      title: 'Edit',
      end: true,
      show: (place) => (
        <Button
          kind="bare"
          icon={Pencil}
          aria-label={`Edit ${place.city || place.state}`}
          onClick={() => onEdit(place)}
        />
      ),
    },
  ];
  const empty = q
    ? { title: 'No place matches', message: 'Try another spelling, or add prices for it.' }
    : {
        title: 'No prices yet',
        message: 'Import a table or add a state. Until then, owners type the price themselves.',
      };

  return (
    <Card title="Prices by place">
      <SearchField placeholder="City or state" className="max-w-sm" value={q} onSearch={setQ} />
      <QueryState query={places} empty={<EmptyState icon={Fuel} {...empty} />}>
        {(rows) => (
          <Table label="Prices" columns={columns} rows={rows} keyOf={({ state, city }) => `${state}/${city}`} />
        )}
      </QueryState>
    </Card>
  );
}
