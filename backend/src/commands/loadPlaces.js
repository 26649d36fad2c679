import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { formatNumber } from '@pahiya/core/money';
import { countPlaces, loadPlaces } from '../services/places/loadPlaces.js';
import { runCommand } from './runCommand.js';

const EXPECTED = 'The file must be one GeoJSON FeatureCollection in UTF-8, as `osmium export -a type,id` writes it.';
const SKIPPED = {
  unlisted: 'of other kinds',
  unnamed: 'with no name',
  unplaced: 'with no valid longitude and latitude',
};

const listOf = (pairs) => pairs.map(([what, count]) => `${formatNumber(count)} ${what}`).join(', ') || 'none';

await runCommand(async (database, [name, ...extra]) => {
  if (!name || extra.length) throw new Error('Name one file: npm run places -- places.geojson');
  // npm runs scripts from the project's root, and passes on the folder that the operator was in.
  const file = path.resolve(process.env.INIT_CWD ?? '', name);
  const { size } = await stat(file);
  const bytes = createReadStream(file);
  const showProgress = ({ features }) =>
    console.log(
      `${Math.floor((100 * bytes.bytesRead) / Math.max(size, bytes.bytesRead))}%: ${formatNumber(features)} features read`,
    );

  const counts = await loadPlaces(database, bytes, showProgress).catch((cause) => {
    throw new Error(`Loading stopped: ${cause.message}\n${EXPECTED} It is safe to run this again.`, { cause });
  });
  if (!counts.features) throw new Error(`No features were found. ${EXPECTED}`);
  const skipped = Object.entries(SKIPPED).map(([reason, words]) => [words, counts[reason]]);
  return [
    `Skipped: ${listOf(skipped.filter(([, count]) => count))}.`,
    ...(counts.closed ? [`Removed: ${formatNumber(counts.closed)} that this area's file no longer lists.`] : []),
    `Places now: ${listOf(Object.entries(await countPlaces(database)))}.`,
  ].join('\n');
});
