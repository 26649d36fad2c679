export * from './applyOps.js';
export * from './changes.js';
export * from './checkOp.js';
export * from './edits.js';
export * from './merge.js';
export * from './odometerWarning.js';
export * from './recordTypes.js';
export * from './tables.js';
