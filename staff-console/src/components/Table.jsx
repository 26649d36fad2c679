/** `columns` are `{ title, show(row), end? }`; `end` aligns one to the right. A wide table scrolls sideways. */
export default function Table({ label, columns, rows, keyOf = (row) => row.id }) {
  const cell = ({ end }) => `px-3 py-2 first:pl-0 last:pr-0 ${end ? 'text-right whitespace-nowrap' : 'text-left'}`;
  return (
    <div role="group" aria-label={label} tabIndex={0} className="relative overflow-auto">
      <table className="w-full">
        <thead className="sticky top-0 bg-card">
          <tr>
            {columns.map((column) => (
              <th key={column.title} scope="col" className={`eyebrow whitespace-nowrap ${cell(column)}`}>
                {column.title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={keyOf(row) ?? index} className="border-t border-hairline">
              {columns.map((column) => (
                <td key={column.title} className={`h-12 max-w-96 ${cell(column)}`}>
                  {column.show(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
