export default {
  ShareCard: () => require('../../screens/trips/ShareCardScreen').default,
};
