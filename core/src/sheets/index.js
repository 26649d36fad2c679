// CSV as spreadsheets save it: the one reader, and the one writer.
export * from './columns.js';
export * from './dates.js';
export * from './fuels.js';
export * from './numbers.js';
export * from './openSheets.js';
export * from './rows.js';
export * from './write.js';
