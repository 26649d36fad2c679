export default {
  Mods: () => require('../../screens/mods/ModsScreen').default,
  ModDetail: () => require('../../screens/mods/ModDetailScreen').default,
  Wishlist: () => require('../../screens/mods/WishlistScreen').default,
};
