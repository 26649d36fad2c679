import { hasChain, hasCoolant } from './parts.js';

export const SERVICE_TYPES = [
  'oilChange',
  'tyreRotation',
  'brakePads',
  'battery',
  'generalService',
  'tyreChange',
  'wheelAlignment',
  'chain',
  'clutch',
  'airFilter',
  'coolant',
  'other',
];
export const PAPER_TYPES = ['insurance', 'puc', 'registration', 'fitness', 'permit', 'cngTest'];
export const VEHICLE_PAPER_TYPES = [...PAPER_TYPES, 'otherPaper'];

const burnsFuel = ({ fuelType }) => fuelType !== 'electric';
const isCommercial = ({ type }) => type === 'autoRickshaw';

const ONLY_FOR = {
  oilChange: burnsFuel,
  tyreRotation: ({ type }) => type !== 'bike',
  wheelAlignment: ({ type }) => type === 'car',
  chain: hasChain,
  clutch: burnsFuel,
  airFilter: burnsFuel,
  coolant: hasCoolant,
  puc: burnsFuel,
  fitness: isCommercial,
  permit: isCommercial,
  cngTest: ({ fuelType }) => fuelType === 'cng',
};

export const isPaper = (type) => VEHICLE_PAPER_TYPES.includes(type) || type === 'licence';

/** Those of `types` that suit a vehicle, and any that are `inUse` all the same. */
export const typesFor = (vehicle, types, inUse = []) =>
  types.filter((type) => inUse.includes(type) || (ONLY_FOR[type]?.(vehicle) ?? true));
