import { readModSheet } from '@pahiya/core/mods';
import { readPriceSheet } from '@pahiya/core/prices';

const READERS = { mods: readModSheet, prices: readPriceSheet };

export default ({ kind, csv, options }) => READERS[kind](csv, options);
