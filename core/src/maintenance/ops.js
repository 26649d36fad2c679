export const erase = (type, { id }) => ({ type, id, delete: true });

/** An op that sets the fields which differ from the record `before`, or nothing if none does. */
export function write(type, id, fields, before) {
  const changed = Object.entries(fields).filter(
    ([name, value]) => !before || JSON.stringify(value ?? null) !== JSON.stringify(before[name] ?? null),
  );
  return changed.length ? [{ type, id, set: Object.fromEntries(changed) }] : [];
}
