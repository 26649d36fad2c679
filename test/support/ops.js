import { randomUUID } from 'node:crypto';
import { SAMPLES } from './samples.js';

export const make = (type, set) => ({ type, id: randomUUID(), set: { ...SAMPLES[type](), ...set } });
export const edit = ({ type, id }, set) => ({ type, id, set });
export const erase = ({ type, id }) => ({ type, id, delete: true });
export const change = (...ops) => ({ id: randomUUID(), ops });
