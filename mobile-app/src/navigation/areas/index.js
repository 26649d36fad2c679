import account from './account';
import community from './community';
import earnings from './earnings';
import expenses from './expenses';
import garage from './garage';
import mods from './mods';
import odometer from './odometer';
import ownership from './ownership';
import papers from './papers';
import photos from './photos';
import repeatingCosts from './repeatingCosts';
import service from './service';
import sharing from './sharing';
import transfer from './transfer';
import trips from './trips';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {string} [path] Its params are plain strings, so that links and reloads work.
 * @property {() => Promise<object>} [chunk] The file in ../chunks/ that gives its component. By default, its area's.
 * @property {Function} [component] Given only for the first screens, which come with the signed-in app.
 * @property {boolean} [isDaily] Its code is run in an idle moment after launch, so that the first tap is quick.
 */

/**
 * The app's areas, in the order of their tabs. Each declares its `chunk`, and:
 * - `screens`: its routes, by name.
 * - `tab`: a route with an `icon`, if it has one.
 * - `gate`: a route with `when(user)`, which stands in for the whole app while that holds.
 * - `Host`: a component that stays mounted while signed in, for work that belongs to no screen. All that it imports
 *   is fetched before Garage.
 */
const AREAS = [
  account,
  garage,
  trips,
  expenses,
  earnings,
  repeatingCosts,
  ownership,
  mods,
  community,
  service,
  papers,
  odometer,
  photos,
  sharing,
  transfer,
];

const routesOf = (pick) => AREAS.flatMap((area) => pick(area).map((route) => ({ chunk: area.chunk, ...route })));

export const TABS = routesOf(({ tab }) => (tab ? [tab] : []));

export const GATES = routesOf(({ gate }) => (gate ? [gate] : []));

export const SCREENS = routesOf(({ screens }) => Object.entries(screens).map(([name, route]) => ({ name, ...route })));

export const HOSTS = AREAS.flatMap(({ Host }) => Host ?? []);
