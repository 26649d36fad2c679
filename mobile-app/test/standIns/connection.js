// The native side of NetInfo. It sends no event, as on iOS while the app is in the background.
export const connection = { isConnected: true };

export const netInfoModule = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ ...connection, type: connection.isConnected ? 'cellular' : 'none', details: {} }),
};
