import { CircleAlert } from 'lucide-react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';

export default function BrokenPage() {
  return (
    <EmptyState icon={CircleAlert} title="Couldn't open this page" message="Check your connection, then reload.">
      <Button onClick={() => location.reload()}>Reload</Button>
    </EmptyState>
  );
}
