import { Plus, Trash2 } from 'lucide-react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';

/** Edits the list `name` of a draft. `children(bind, row)` draws a row, and `bind(field)` gives a Field's props. */
export default function RowsCard({ title, note, noun, blank, name, form: { draft, errors, set }, children }) {
  const rows = draft[name];
  const binderFor = (row, index) => (field) => ({
    value: row[field],
    error: errors[`${name}.${index}.${field}`],
    onChange: (value) => set(name, rows.with(index, { ...row, [field]: value })),
  });

  return (
    <Card
      title={title}
      actions={<Button icon={Plus} onClick={() => set(name, [...rows, blank])}>{`Add ${noun}`}</Button>}
    >
      <p className="-mt-2 text-quiet">{note}</p>
      {rows.map((row, index) => (
        <div
          key={index}
          role="group"
          aria-label={`${noun} ${index + 1}`}
          className="flex items-start gap-1 border-hairline max-sm:border-t max-sm:pt-4"
        >
          <div className="grid min-w-0 grow gap-3 sm:grid-cols-3">{children(binderFor(row, index), row)}</div>
          <span className="pt-5">
            <Button
              kind="bare"
              icon={Trash2}
              aria-label={`Remove ${noun} ${index + 1}`}
              onClick={() => set(name, rows.toSpliced(index, 1))}
            />
          </span>
        </div>
      ))}
      {errors[name] && <Notice>{errors[name]}</Notice>}
    </Card>
  );
}
