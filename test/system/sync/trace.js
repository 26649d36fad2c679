import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MOST_EVENTS = 30_000;
const STORY_LINES = 80;
const UUID = /([\da-f]{6})[\da-f]{2}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

function lineOf({ step, device, what, items, details }) {
  const json = [details, items].filter(Boolean).map((part) => JSON.stringify(part));
  const line = [step, device.name, what, ...json].join(' ');
  return line.replace(UUID, '$1').replace(/"|~\w+~\d+/g, '');
}

/** All that happened lately in a simulation. A race does not replay, so a fault must tell its own story. */
export function createTrace() {
  const events = [];
  let folder;

  const trace = {
    step: 0,

    /** `items` are the ops or records concerned. */
    note(device, what, items = [], details) {
      if (events.push({ step: trace.step, device, what, items, details }) > 2 * MOST_EVENTS) {
        events.splice(0, MOST_EVENTS);
      }
    },

    /** Notes each write to a device's outbox. */
    watchOutbox(device) {
      const { write, remove, values } = device.disk;
      function noteChange(what, key, text) {
        if (!key.includes('/outbox/') || !text) return;
        const { ops, id, order, seen, error } = JSON.parse(text);
        trace.note(device, what, ops, { id, order, seen, error: error?.kind ?? error?.code });
      }
      device.disk.write = (key, text) => {
        noteChange('stores', key, text);
        return write(key, text);
      };
      device.disk.remove = (keys) => {
        keys.forEach((key) => noteChange('drops', key, values.get(key)));
        return remove(keys);
      };
    },

    /** Prints a fault with the latest events about the items for which `isRelated` holds, and files all the others. */
    tell(fault, isRelated) {
      const story = events
        .map((event) => ({ ...event, items: event.items.filter(isRelated) }))
        .filter(({ items }) => items.length);
      folder ??= mkdtempSync(path.join(tmpdir(), 'pahiya-simulation-'));
      const file = path.join(folder, `${trace.step}.log`);
      writeFileSync(file, events.map(lineOf).join('\n'));
      const heading = `FAULT at operation ${trace.step}: ${fault}\nThe whole trace is in ${file}`;
      console.log([heading, ...story.slice(-STORY_LINES).map(lineOf)].join('\n'));
    },
  };
  return trace;
}
