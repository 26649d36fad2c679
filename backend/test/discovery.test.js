import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { nameOf, runOn, siblingUrl } from '../../dev/database.js';
import { addComment, addCommunity, addPost, crowdOf, itemsOf, join } from '../../test/support/community.js';
import { STAFF } from '../../test/support/mods.js';
import { useServer } from '../../test/support/useServer.js';

let staff, writer, reader;

async function signUpPeople(server) {
  staff = await server.signUp(STAFF);
  [writer, reader] = await crowdOf(server, 2);
}

const communitiesFound = (q) => itemsOf(reader, `/communities?limit=100&q=${encodeURIComponent(q)}`);
const namesOf = (communities) => communities.map(({ name }) => name).sort();

async function allTexts(person, path, query) {
  const { items, nextCursor: cursor } = (
    await person
      .get(path)
      .query({ limit: 2, ...query })
      .expect(200)
  ).body;
  return [...items.map(({ text }) => text), ...(cursor ? await allTexts(person, path, { ...query, cursor }) : [])];
}

describe('starter communities', () => {
  const server = useServer();

  beforeAll(async () => {
    await signUpPeople(server);
    await addCommunity(writer, { name: 'Creta Club', make: 'hyundai', model: 'creta' });
    await staff.post('/staff/starter-communities').expect(200);
  });

  test('are empty, owned by staff, made once, and leave room for what owners began', async () => {
    expect((await staff.post('/staff/starter-communities')).body).toEqual({ created: 0 });
    const starters = await itemsOf(staff, '/communities?joined=true&limit=100');
    expect(starters.length).toBeGreaterThan(20);
    for (const one of starters)
      expect(one).toMatchObject({ myRole: 'owner', memberCount: 1, vehicleType: expect.any(String) });
    expect(namesOf(await communitiesFound('creta'))).toEqual(['Creta Club']);
    expect(await itemsOf(reader, '/discover')).toEqual([]);
    expect((await staff.get('/staff/dashboard')).body.notSetUp).not.toContain('communities');
  });

  test.each([
    ['auto rickshaw', ['Auto-rickshaw drivers', 'Bajaj RE owners', 'Piaggio Ape owners']],
    ['ऑटो bajaj', ['Bajaj RE owners']],
    ['hero bikes', ['HF Deluxe owners', 'Splendor Plus owners']],
    ['स्विफ्ट', ['Swift owners']],
    ['%', []],
  ])('are found by "%s"', async (q, names) => expect(namesOf(await communitiesFound(q))).toEqual(names));

  test('Discover starts with the reader’s model and type, and a new post with the last or best community', async () => {
    const owner = await server.signUp();
    const startsIn = async (query) =>
      (await owner.get('/communities/for-post').query(query).expect(200)).body.community?.name;
    expect(await startsIn()).toBeUndefined();
    const swift = await owner.add('vehicle', { make: 'Maruti', model: 'swift' });
    expect(await startsIn()).toBe('Swift owners');
    await addPost(owner, { text: 'To my profile' });
    expect(await startsIn()).toBeUndefined();

    for (const text of ['swift', 'nexon', 'activa']) {
      const [community] = await communitiesFound(text);
      await join(owner, community);
      await addPost(owner, { communityId: community.id, text });
    }
    expect(await allTexts(owner, '/discover')).toEqual(['swift', 'nexon', 'activa']);
    expect(await allTexts(reader, '/discover')).toEqual(['activa', 'nexon', 'swift']);
    expect(await startsIn()).toBe('Activa owners');
    expect(await startsIn({ vehicleId: swift.id })).toBe('Swift owners');
  });

  test('a vehicle with no community of its own is offered that of its type', async () => {
    const { body } = await reader.get('/communities/for-vehicle?type=bike&make=Jawa&model=42').expect(200);
    expect(body.community.name).toBe('Bike and scooter riders');
  });
});

// PostgreSQL's parser splits Hindi differently under each.
describe.each([
  ['C', "LOCALE 'C'"],
  ['default', ''],
])('post search under the %s locale', (_, locale) => {
  const server = useServer(async () => {
    const url = siblingUrl(`pahiya_test_${randomUUID().slice(0, 8)}`);
    await runOn(siblingUrl('postgres'), `CREATE DATABASE ${nameOf(url)} TEMPLATE template0 ENCODING 'UTF8' ${locale}`);
    return { env: { DATABASE_URL: url } };
  });
  const ENGLISH = 'My Swift’s brakes squeal after 40,000km. Is 5W-30 right for an XUV700? <b>Café</b>';
  const HINDI = 'मेरी गाड़ी का माइलेज कम है। “क्लच” के टायरों में ५०० रुपये लगे😀';
  const TAMIL = 'சென்னையில் என் பைக்கில் டயர்கள் மாற்றினேன். வண்டிக்கு செலவு அதிகம்.';
  const MIXED = 'Activaकी सर्विस ke baad pickup नहीं।';
  const search = (q, more) => allTexts(reader, '/post-search', { q, ...more });

  beforeAll(async () => {
    await signUpPeople(server);
    for (const text of [ENGLISH, HINDI, TAMIL, MIXED]) await addPost(writer, { text });
  });

  test.each([
    ...['BRAKE squealing', 'the swift brake', '40000 km', '5w30', 'xuv 700', 'cafe'].map((q) => [q, [ENGLISH]]),
    ...['माइलेज', 'गाडी', 'गा\u095cियों की माइलेज', 'क्लच', 'टायर', '500', 'लगे'].map((q) => [q, [HINDI]]),
    ...['சென்னை', 'பைக்', 'டயர்', 'டயரை', 'வண்டி செலவில்'].map((q) => [q, [TAMIL]]),
    ...['activa सर्विस', 'pickup नहीं', 'सर्विस ka pickup?'].map((q) => [q, [MIXED]]),
    ...['काम', 'इलेज', 'brake माइलेज', '', 'the', "' & ! :* \\ % (", '😀'].map((q) => [q, []]),
  ])('for "%s"', async (q, texts) => expect(await search(q)).toEqual(texts));

  test('gives each post once, newest first, everywhere or in one community', async () => {
    const { id: communityId } = await addCommunity(writer);
    for (const n of [1, 2, 3, 4, 5]) {
      const post = await addPost(writer, { text: `Horn ${n}`, communityId: n % 2 ? communityId : null });
      await addComment(reader, post, 'What a horn');
    }
    expect(await search('horn')).toEqual(['Horn 5', 'Horn 4', 'Horn 3', 'Horn 2', 'Horn 1']);
    expect(await search('horn', { communityId })).toEqual(['Horn 5', 'Horn 3', 'Horn 1']);
  });

  test('finds a comment, and follows edits and moderation', async () => {
    const post = await addPost(writer, { text: 'A rattle' });
    const comment = await addComment(staff, post, 'Check the silencer');
    const hide = (targetType, { id }) =>
      staff.post('/moderation/actions', { targetType, targetId: id, action: 'hide', reason: 'Spam' }).expect(204);
    await writer.patch(`/posts/${post.id}`, { text: 'A whine' }).expect(200);
    expect(await search('rattle')).toEqual([]);
    expect(await itemsOf(reader, '/post-search?q=silencer')).toMatchObject([
      { text: 'A whine', matchingComment: comment },
    ]);
    await addComment(staff, post, 'Or the bearing');
    await hide('comment', comment);
    expect(await search('silencer')).toEqual([]);
    await hide('post', post);
    expect([...(await search('whine')), ...(await search('bearing'))]).toEqual([]);
  });
});
