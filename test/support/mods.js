import { randomUUID } from 'node:crypto';

export const STAFF = { role: 'platformModerator', displayName: 'Test Staff' };

export const modFields = (fields) => ({
  name: `Part ${randomUUID().slice(0, 8)}`,
  category: 'seatCovers',
  priceMinInr: 900,
  priceMaxInr: 2400,
  fits: [{ vehicleType: 'bike' }],
  reason: 'New part',
  ...fields,
});

/** Adds a mod as staff do, from a sample with `fields` laid over it. */
export const addMod = async (staff, fields) => (await staff.post('/staff/mods', modFields(fields)).expect(201)).body;

export const SUGGESTION = {
  name: 'gel seat',
  category: 'seatCovers',
  priceInr: 1200,
  fits: [{ vehicleType: 'bike' }],
  url: 'https://shop.example/gel',
};

export const suggestMod = async (owner, fields) =>
  (await owner.post('/mod-suggestions', { ...SUGGESTION, ...fields }).expect(201)).body;
