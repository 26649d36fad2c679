import { SearchX } from 'lucide-react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';

export default function MissingPage() {
  return (
    <EmptyState icon={SearchX} title="There's no such page" message="The link may be old or mistyped.">
      <Button to="/">Open the dashboard</Button>
    </EmptyState>
  );
}
