// Every save replaces a table, and copying a Map of 100,000 fares takes a cheap phone a seventh of a second.

const LARGEST_PLAIN_COPY = 5000;
const MOST_DIFFERENCES = 1000;

/** A Map that holds only how it differs from a `base`, which must never change. */
class LayeredTable {
  constructor(base, replaced, added) {
    this.base = base;
    // By id, what stands in for a record of the base. Undefined if it was deleted.
    this.replaced = new Map(replaced);
    this.added = new Map(added);
  }

  get(id) {
    return this.added.get(id) ?? (this.replaced.has(id) ? this.replaced : this.base).get(id);
  }

  has(id) {
    return this.get(id) !== undefined;
  }

  set(id, record) {
    (this.has(id) && !this.added.has(id) ? this.replaced : this.added).set(id, record);
  }

  delete(id) {
    if (!this.added.delete(id) && this.base.has(id)) this.replaced.set(id, undefined);
  }

  get size() {
    return this.base.size + this.added.size - [...this.replaced.values()].filter((record) => !record).length;
  }

  forEach(visit) {
    this.base.forEach((record, id) => {
      const present = this.replaced.size && this.replaced.has(id) ? this.replaced.get(id) : record;
      if (present) visit(present, id);
    });
    this.added.forEach((record, id) => visit(record, id));
  }

  iterate(itemOf) {
    const items = [];
    this.forEach((record, id) => items.push(itemOf(record, id)));
    return items.values();
  }

  values() {
    return this.iterate((record) => record);
  }

  keys() {
    return this.iterate((_, id) => id);
  }

  entries() {
    return this.iterate((record, id) => [id, record]);
  }

  [Symbol.iterator]() {
    return this.entries();
  }
}

/** A large table that has only been added to, as `{ base, added }`. Undefined for any other. */
export const layersOf = (table) => (table instanceof LayeredTable && !table.replaced.size ? table : undefined);

/** A copy of a table that can be written to. The original must not be written to again. */
export function copyTable(table) {
  if (table instanceof LayeredTable) {
    const { base, replaced, added } = table;
    return replaced.size + added.size > MOST_DIFFERENCES ? new Map(table) : new LayeredTable(base, replaced, added);
  }
  return table?.size > LARGEST_PLAIN_COPY ? new LayeredTable(table) : new Map(table);
}
