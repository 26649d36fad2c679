import Sparkles from 'lucide-react-native/icons/sparkles';

export default {
  chunk: () => import('../chunks/mods'),
  tab: { name: 'Mods', path: 'mods', icon: Sparkles },
  screens: {
    ModDetail: { path: 'mods/:id' },
    ModSuggestions: { path: 'mod-suggestions' },
    ModSuggestionForm: { path: 'suggest-mod' },
    Wishlist: { path: 'wishlist' },
  },
};
