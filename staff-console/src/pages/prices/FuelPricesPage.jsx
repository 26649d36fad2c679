import { Plus } from 'lucide-react';
import { useState } from 'react';
import Button from '../../components/Button';
import Page from '../../components/Page';
import FeedCard from './FeedCard';
import PriceDialog from './PriceDialog';
import PriceImport from './PriceImport';
import PriceList from './PriceList';

const NEW_PLACE = { state: '', city: '', prices: [] };

export default function FuelPricesPage() {
  const [editing, setEditing] = useState(null);
  return (
    <Page
      title="Fuel prices"
      subtitle="Owners get their city's price, or else their state's, with its date."
      actions={
        <Button kind="primary" icon={Plus} onClick={() => setEditing(NEW_PLACE)}>
          Add prices
        </Button>
      }
    >
      <FeedCard />
      <PriceImport />
      <PriceList onEdit={setEditing} />
      {editing && <PriceDialog place={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
