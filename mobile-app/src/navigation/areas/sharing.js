export default {
  chunk: () => import('../chunks/sharing'),
  screens: {
    Members: { path: 'members/:vehicleId' },
    Join: { path: 'join' },
  },
};
