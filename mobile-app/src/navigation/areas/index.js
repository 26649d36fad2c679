import account from './account';
import community from './community';
import expenses from './expenses';
import garage from './garage';
import mods from './mods';
import photos from './photos';
import service from './service';
import transfer from './transfer';
import trips from './trips';

/**
 * The app's areas, in the order of their tabs. Each declares:
 * - `screens`: `{ Name: { component, path } }`. Params are plain strings, so that links and reloads work.
 * - `tab`: `{ name, component, path, icon }`, if it has one.
 * - `gate`: `{ name, component, when(user) }`, a screen that stands in for the whole app while `when` holds.
 * - `Host`: a component that stays mounted while signed in, for work that belongs to no screen.
 */
export const AREAS = [account, garage, trips, expenses, mods, community, service, photos, transfer];

export const TABS = AREAS.flatMap(({ tab }) => tab ?? []);

export const SCREENS = AREAS.flatMap(({ screens }) =>
  Object.entries(screens).map(([name, screen]) => ({ name, ...screen })),
);
