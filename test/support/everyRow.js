/** Every row of every table, as JSON by table name. */
export async function everyRow({ pool }) {
  const { rows: tables } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1");
  const contents = {};
  for (const { tablename } of tables) {
    const { rows } = await pool.query(`SELECT to_jsonb(t) AS row FROM "${tablename}" t ORDER BY 1`);
    contents[tablename] = rows.map(({ row }) => row);
  }
  return contents;
}
