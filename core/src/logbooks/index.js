export { countEntries, quoteOf, tallyOf } from './entries.js';
export { EVERY_VEHICLE } from './logbook.js';
export * from './messages/readMessages.js';
export * from './ownSheets.js';
export * from './planImport.js';
export * from './readLogbook.js';
export { kindsFor, rowsLike, withChoice } from './rows.js';
export { KIND_AMOUNTS } from './spreadsheet/meanings.js';
export { vehicleNamed } from './vehicles.js';
