import { findCity, findState, placeIn, searchCities } from '@pahiya/core/regions';
import { expect, test } from 'vitest';
import positions from '../src/towns/positions.js';

test.each([
  ['hi', 'Lucknow', 'Uttar Pradesh', 'लखनऊ', 'उत्तर प्रदेश'],
  ['hi', 'Mumbai', 'Maharashtra', 'मुंबई', 'महाराष्ट्र'],
  ['hi', 'Kallakurichi', 'Tamil Nadu', 'Kallakurichi', 'तमिलनाडु'],
  ['hi', null, 'Goa', null, 'गोवा'],
  ['en', 'Lucknow', 'Uttar Pradesh', 'Lucknow', 'Uttar Pradesh'],
])('in %s, %s in %s is shown as %s in %s', (language, city, state, ...shown) => {
  expect(Object.values(placeIn(language, { city, state }))).toEqual(shown);
});

test.each([
  ['hi', /\p{Script=Devanagari}/u],
  ['ta', /\p{Script=Tamil}/u],
])('every city that has a name in %s is shown by it, and that leads back to the stored name', (language, script) => {
  const isLocal = (name) => script.test(name);
  for (const { name, state } of searchCities('', Infinity).filter(({ otherNames }) => otherNames.some(isLocal))) {
    const shown = placeIn(language, { city: name, state });
    expect(shown.city).toSatisfy(isLocal);
    expect(findCity(shown.city, findState(shown.state).name)).toMatchObject({ name, state });
  }
});

test.each([
  ['சென்னை', 'Chennai'],
  ['கோவை', 'Coimbatore'],
  ['திருச்சி', 'Tiruchirappalli'],
  ['பெங்களூர்', 'Bengaluru'],
])('%s finds %s', (typed, name) => expect(searchCities(typed)[0].name).toBe(name));

test.each(['Gorakhpur', 'गोरखपुर'])('%s is the city in Uttar Pradesh before the village in Haryana', (name) => {
  expect(findCity(name).state).toBe('Uttar Pradesh');
});

test('no town is listed twice in one state', () => {
  const places = searchCities('', Infinity).map(({ name, state }) => `${name}, ${state}`);
  expect(new Set(places).size).toBe(places.length);
});

test.each([
  ['Tanjore', 'Thanjavur'],
  ['Cuddapah', 'Kadapa'],
  ['Palghat', 'Palakkad'],
  ['Bijapur', 'Vijayapura'],
  ['Alwaye', 'Aluva'],
  ['Ooty', 'Udhagamandalam'],
  ['होशंगाबाद', 'Narmadapuram'],
])("%s is found under today's name, %s", (former, name) => {
  expect([searchCities(former)[0].name, findCity(former).name, findCity(name).name]).toEqual([name, name, name]);
});

test("a route names each town as the list of cities does, so that the town's translations are found", () => {
  const towns = positions
    .trim()
    .split('\n')
    .map((row) => row.split('|'));
  const listed = new Set(searchCities('', Infinity).map(({ name, state }) => `${name}, ${state}`));
  expect(towns.filter(([name, code]) => !listed.has(`${name}, ${findState(code).name}`))).toEqual([]);
});
