import ListRow from './ListRow';
import RowCard from './RowCard';
import Text from './Text';

/**
 * The working behind a figure: its `terms`, then its `result`. Each is `{ label, note?, value }`, and falsy terms are
 * left out.
 */
export default function Sum({ terms, result }) {
  const rowOf = ({ label, note, value }, variant) => (
    <ListRow key={label} title={label} subtitle={note} trailing={<Text variant={variant}>{value}</Text>} />
  );
  return (
    <RowCard>
      {terms.filter(Boolean).map((term) => rowOf(term, 'name'))}
      {rowOf(result, 'heading')}
    </RowCard>
  );
}
