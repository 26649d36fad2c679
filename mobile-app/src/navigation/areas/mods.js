import Sparkles from 'lucide-react-native/icons/sparkles';
import ModDetailScreen from '../../screens/mods/ModDetailScreen';
import ModsScreen from '../../screens/mods/ModsScreen';
import WishlistScreen from '../../screens/mods/WishlistScreen';

export default {
  tab: { name: 'Mods', component: ModsScreen, path: 'mods', icon: Sparkles },
  screens: {
    ModDetail: { component: ModDetailScreen, path: 'mods/:id' },
    Wishlist: { component: WishlistScreen, path: 'wishlist' },
  },
};
