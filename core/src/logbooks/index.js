export * from './ownSheets.js';
export * from './planImport.js';
export * from './readLogbook.js';
