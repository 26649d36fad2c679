const NAMES = {
  hide: 'Hid',
  restore: 'Restored',
  remove: 'Removed',
  dismiss: 'Dismissed reports',
  suspend: 'Suspended',
  unsuspend: 'Reinstated',
  grantPremium: 'Granted Premium',
  endPremium: 'Ended Premium',
  grantStaff: 'Made staff',
  revokeStaff: 'Ended staff role',
  createMod: 'Added mod',
  editMod: 'Edited mod',
  retireMod: 'Retired mod',
  relistMod: 'Listed mod again',
  addModImage: 'Added image',
  setModCover: 'Changed cover',
  removeModImage: 'Removed image',
  importMods: 'Imported mods',
  importPrices: 'Imported prices',
};

export const actionName = (action) => NAMES[action] ?? 'Made a change';
