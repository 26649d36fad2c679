export default {
  Mods: () => require('../../screens/mods/ModsScreen').default,
  ModDetail: () => require('../../screens/mods/ModDetailScreen').default,
  ModSuggestions: () => require('../../screens/mods/ModSuggestionsScreen').default,
  ModSuggestionForm: () => require('../../screens/mods/ModSuggestionFormScreen').default,
  Wishlist: () => require('../../screens/mods/WishlistScreen').default,
};
