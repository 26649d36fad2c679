import Field from './Field';
import Notice from './Notice';

/** What each of a sheet's columns was taken for. It starts open when one was not understood. */
export default function ImportColumns({ columns, fields, chosen, onChange }) {
  const unknown = columns.filter(({ field, samples }) => !field && samples.length);
  const fieldsByPosition = chosen ?? columns.map(({ field }) => field);
  const nameOf = ({ title, position }) => title || `Column ${position + 1}`;
  const choose = (position, field) =>
    onChange(fieldsByPosition.map((other, index) => (index === position ? field : other === field ? '' : other)));

  return (
    <details open={unknown.length > 0}>
      <summary className="cursor-pointer py-3 font-semibold">Columns</summary>
      {unknown.length > 0 && !chosen && (
        <Notice tone="due">
          Say what these columns hold: {unknown.map(nameOf).join(', ')}.{' '}
          <button
            type="button"
            className="cursor-pointer font-semibold underline"
            onClick={() => onChange(fieldsByPosition)}
          >
            Leave them out
          </button>
        </Notice>
      )}
      <div className="grid gap-4 py-3 sm:grid-cols-2 lg:grid-cols-4">
        {columns
          .filter(({ title, samples }) => title || samples.length)
          .map((column) => (
            <Field
              key={column.position}
              label={nameOf(column)}
              hint={column.samples.join(' · ') || 'Empty'}
              options={{ '': 'Leave out', ...fields }}
              value={fieldsByPosition[column.position]}
              onChange={(field) => choose(column.position, field)}
            />
          ))}
      </div>
    </details>
  );
}
