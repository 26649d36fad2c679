import { parentPort, workerData } from 'node:worker_threads';
import { readModSheet } from '@pahiya/core/mods';
import { readPriceSheet } from '@pahiya/core/prices';

const READERS = { mods: readModSheet, prices: readPriceSheet };

const { kind, csv, options } = workerData;
parentPort.postMessage(READERS[kind](csv, options));
