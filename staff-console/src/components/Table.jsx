// On a narrow screen each row is a stack: its first cell, then the others, each after its column's title.
const ROW = 'border-t border-hairline max-sm:flex max-sm:flex-col max-sm:gap-1 max-sm:py-3 max-sm:first:border-t-0';
const CELL = 'sm:px-3 sm:py-2 sm:first:pl-0 sm:last:pr-0';

const alignOf = ({ end }) => (end ? 'sm:text-right sm:whitespace-nowrap' : 'text-left');

/** `columns` are `{ title, show(row), end? }`; `end` aligns one to the right. */
export default function Table({ label, columns, rows, keyOf = (row) => row.id }) {
  return (
    <div role="group" aria-label={label} tabIndex={0} className="relative overflow-auto">
      <table className="w-full max-sm:block">
        <thead className="sticky top-0 bg-card max-sm:hidden">
          <tr>
            {columns.map((column) => (
              <th key={column.title} scope="col" className={`eyebrow whitespace-nowrap ${CELL} ${alignOf(column)}`}>
                {column.title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody className="max-sm:block">
          {rows.map((row, index) => (
            <tr key={keyOf(row) ?? index} className={ROW}>
              {columns.map((column) => (
                <td
                  key={column.title}
                  className={`items-baseline gap-2 max-sm:flex sm:h-12 sm:max-w-96 ${CELL} ${alignOf(column)}`}
                >
                  {column !== columns[0] && <span className="eyebrow w-20 shrink-0 sm:hidden">{column.title}</span>}
                  <div className="min-w-0 grow">{column.show(row)}</div>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
