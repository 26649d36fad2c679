/** Every page of a list. */
export async function listOf(person, path, cursor) {
  const { items, nextCursor } = (await person.get(path).query({ limit: 100, cursor }).expect(200)).body;
  return nextCursor ? [...items, ...(await listOf(person, path, nextCursor))] : items;
}

// Advice, which a release may rank or word differently. The rest of these replies must stay.
const WITHOUT_ADVICE = {
  '/communities/suggested': ({ items }) => ({ items: items.toSorted((a, b) => a.id.localeCompare(b.id)) }),
  '/staff/dashboard': ({ notSetUp, ...figures }) => figures,
};

async function replyTo(person, path) {
  const { status, type, body } = await person.get(path);
  if (status !== 200 || type !== 'application/json') return { status, type };
  const whole = body.nextCursor ? { items: await listOf(person, path) } : body;
  return WITHOUT_ADVICE[path]?.(whole) ?? whole;
}

/** What each person gets from every GET route without an id, and from those under it for the first ids of its list. */
export async function recordReplies({ people, owner }) {
  const { paths } = (await owner.get('/openapi.json')).body;
  const routes = Object.keys(paths).filter((path) => paths[path].get && path !== '/openapi.json');
  const replies = [];
  for (const person of people) {
    async function record(path) {
      replies.push({ person, path, reply: await replyTo(person, path) });
      return replies.at(-1).reply;
    }
    for (const list of routes.filter((route) => !route.includes('{'))) {
      const { items = [] } = await record(list);
      for (const route of routes.filter((other) => other.startsWith(`${list}/{id}`))) {
        for (const { id } of items.slice(0, 3)) await record(route.replace('{id}', id));
      }
    }
  }
  return replies;
}

/** A field may be added, but not a list's item. */
function differences(before, after, place) {
  if (before === after) return [];
  const isComparable = before && after && typeof before === 'object' && before.length === after.length;
  if (!isComparable) return [`${place}: ${JSON.stringify(before)} became ${JSON.stringify(after)}`.slice(0, 400)];
  return Object.keys(before).flatMap((key) => differences(before[key], after[key], `${place} ${key}`));
}

export async function changesSince(replies) {
  const changes = [];
  for (const { person, path, reply } of replies) {
    changes.push(...differences(reply, await replyTo(person, path), `${person.handle} ${path}`));
  }
  return changes;
}
