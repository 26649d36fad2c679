const MARKER = /^#{1,2} ?([^\s\d#]{3,30})$/;

function markerOf({ cells }) {
  const name = MARKER.exec(cells[0])?.[1];
  return name && !cells.slice(1).some(Boolean) ? name.toLowerCase() : null;
}

/** A header fills all its cells, which a title above it does not. */
function withHeader({ name, rows }) {
  const filled = rows.slice(0, 10).map(({ cells }) => cells.filter(Boolean).length);
  const index = filled.findIndex((count) => count > 0.6 * Math.max(...filled));
  return { name, header: rows[index], body: rows.slice(index + 1) };
}

/** The tables of a file in which a marker such as "## Log" comes before each: `{ name, header, body }`. */
export function sectionsOf(rows) {
  const sections = [];
  for (const row of rows) {
    const name = markerOf(row);
    if (name) sections.push({ name, rows: [] });
    else sections.at(-1)?.rows.push(row);
  }
  return sections.filter((section) => section.rows.length).map(withHeader);
}
