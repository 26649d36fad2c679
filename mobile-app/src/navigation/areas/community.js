import Users from 'lucide-react-native/icons/users';
import BansScreen from '../../screens/community/BansScreen';
import BlockedPeopleScreen from '../../screens/community/BlockedPeopleScreen';
import CommunityFormScreen from '../../screens/community/CommunityFormScreen';
import CommunityPageScreen from '../../screens/community/CommunityPageScreen';
import CommunityScreen from '../../screens/community/CommunityScreen';
import CommunitySearchScreen from '../../screens/community/CommunitySearchScreen';
import ComposeScreen from '../../screens/community/ComposeScreen';
import DecisionLogScreen from '../../screens/community/DecisionLogScreen';
import DecisionScreen from '../../screens/community/DecisionScreen';
import EditProfileScreen from '../../screens/community/EditProfileScreen';
import FollowsScreen from '../../screens/community/FollowsScreen';
import PostScreen from '../../screens/community/PostScreen';
import ProfileScreen from '../../screens/community/ProfileScreen';
import PublicVehicleScreen from '../../screens/community/PublicVehicleScreen';

export default {
  tab: { name: 'Community', component: CommunityScreen, path: 'community', icon: Users },
  screens: {
    CommunitySearch: { component: CommunitySearchScreen, path: 'community-search' },
    CommunityPage: { component: CommunityPageScreen, path: 'communities/:id' },
    CommunityForm: { component: CommunityFormScreen, path: 'community-form' },
    DecisionLog: { component: DecisionLogScreen, path: 'communities/:id/decisions' },
    Bans: { component: BansScreen, path: 'communities/:id/bans' },
    Decision: { component: DecisionScreen, path: 'moderate/:targetType/:targetId/:action' },
    Compose: { component: ComposeScreen, path: 'compose' },
    Post: { component: PostScreen, path: 'posts/:id' },
    Profile: { component: ProfileScreen, path: 'people/:id' },
    Follows: { component: FollowsScreen, path: 'people/:id/:side' },
    PublicVehicle: { component: PublicVehicleScreen, path: 'people/:ownerId/vehicles/:id' },
    EditProfile: { component: EditProfileScreen, path: 'edit-profile' },
    BlockedPeople: { component: BlockedPeopleScreen, path: 'blocked-people' },
  },
};
