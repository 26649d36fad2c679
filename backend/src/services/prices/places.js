import { text } from '@pahiya/core/fields';
import { matchesQuery } from '@pahiya/core/input';
import { checkPrice } from '@pahiya/core/prices';
import { readPlace } from '@pahiya/core/priceSheets';
import { searchCities } from '@pahiya/core/regions';
import { transaction } from '../../database.js';
import { invalid } from '../../errors.js';
import { logAction } from '../moderation/actionLog.js';
import { keyPaging } from '../paging.js';
import { againstTable, writePrices } from './load.js';

export const placePaging = keyPaging({ state: text(80), city: text(80) }, 'asc');

/** Places with their prices. The table has a few thousand places at most, so a search looks through all of them. */
export async function listPlaces({ db }, { q = '', ...query }) {
  const { where, orderBy, take } = placePaging.args(query);
  const renamed = new Set(q ? searchCities(q, 20).map(({ name }) => name) : []);
  const places = (await db.fuelPrice.groupBy({ by: ['state', 'city'], where, orderBy, take: q ? undefined : take }))
    .filter(({ state, city }) => renamed.has(city) || matchesQuery(q, city, state))
    .slice(0, take);
  const prices = await db.fuelPrice.findMany({ where: { OR: places } });
  const pricesOf = (place) =>
    prices.flatMap(({ state, city, ...price }) => (state === place.state && city === place.city ? price : []));
  return placePaging.page(
    places.map((place) => ({ ...place, prices: pricesOf(place) })),
    query,
  );
}

/** Sets some of one place's prices as of now. A null price is removed, and fuels that are not named stay as they are. */
export async function setPlacePrices(ctx, actor, { prices, reason, ...typed }) {
  const { value: place, error } = readPlace(typed);
  if (error) throw invalid({ state: error });
  const given = Object.entries(prices).map(([fuelType, rupees]) => {
    const price = rupees === null ? { value: null } : checkPrice(fuelType, rupees);
    if (price.error) throw invalid({ [`prices.${fuelType}`]: price.error });
    return { ...place, fuelType, pricePerUnit: price.value, fetchedAt: ctx.clock.now() };
  });
  if (!given.length) throw invalid({ prices: 'Give at least one price' });

  await transaction(ctx, async (db) => {
    const rows = await againstTable(db, given);
    const gone = rows
      .filter((row) => !row.pricePerUnit)
      .map(({ state, city, fuelType }) => ({ state, city, fuelType }));
    await db.fuelPrice.deleteMany({ where: { OR: gone } });
    await writePrices(
      db,
      rows.filter((row) => row.pricePerUnit),
    );
    const where = [place.city, place.state].filter(Boolean).join(', ');
    await logAction(db, {
      actorId: actor.id,
      action: 'editPrices',
      targetType: 'fuelPrices',
      reason: `${where}: ${reason}`,
    });
  });
}
