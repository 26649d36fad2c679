import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

const START = '2027-01-07T04:00:00.000Z';
const SHORTEST_STOPPED_TIMER_MS = 2500;

const keyOf = (row) => String(row.id ?? row[0]);

/** PostgreSQL may give rows in any order that a query leaves open, and its choice follows its own housekeeping. */
function sortUnorderedRows() {
  const { query } = pg.Client.prototype;
  pg.Client.prototype.query = function (statement, ...rest) {
    return query.call(this, statement, ...rest)?.then((result) => {
      if (!statement.text?.includes('ORDER BY')) result.rows?.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
      return result;
    });
  };
  return () => (pg.Client.prototype.query = query);
}

function drawIdsFrom(dice) {
  const { randomUUID } = crypto;
  function use(generate) {
    crypto.randomUUID = generate;
    syncBuiltinESMExports();
  }
  use(() => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => dice.below(16).toString(16)));
  return () => use(randomUUID);
}

/**
 * Has the rest of a test go the same way each time, on any machine. Ids come from the `dice`, the clock moves only
 * with `tick`, and no retry or timeout falls due.
 */
export function makeReplayable(dice) {
  const { setTimeout } = globalThis;
  vi.useFakeTimers({ toFake: ['Date', 'performance'], now: new Date(START) });
  vi.stubGlobal('setTimeout', (run, ms, ...input) =>
    setTimeout(ms >= SHORTEST_STOPPED_TIMER_MS ? () => {} : run, ms, ...input),
  );
  const undoings = [drawIdsFrom(dice), sortUnorderedRows(), vi.unstubAllGlobals, vi.useRealTimers];
  onTestFinished(() => undoings.forEach((undo) => undo()));
}

export const tick = (ms) => vi.advanceTimersByTime(ms);
