import Users from 'lucide-react-native/icons/users';
import CommunityFormScreen from '../../screens/community/CommunityFormScreen';
import CommunityPageScreen from '../../screens/community/CommunityPageScreen';
import CommunityScreen from '../../screens/community/CommunityScreen';
import CommunitySearchScreen from '../../screens/community/CommunitySearchScreen';
import DecisionLogScreen from '../../screens/moderation/DecisionLogScreen';
import DecisionScreen from '../../screens/moderation/DecisionScreen';
import ComposeScreen from '../../screens/posts/ComposeScreen';
import PostScreen from '../../screens/posts/PostScreen';
import BlockedPeopleScreen from '../../screens/profile/BlockedPeopleScreen';
import EditProfileScreen from '../../screens/profile/EditProfileScreen';
import FollowsScreen from '../../screens/profile/FollowsScreen';
import ProfileScreen from '../../screens/profile/ProfileScreen';
import PublicVehicleScreen from '../../screens/profile/PublicVehicleScreen';

export default {
  tab: { name: 'Community', component: CommunityScreen, path: 'community', icon: Users },
  screens: {
    CommunitySearch: { component: CommunitySearchScreen, path: 'community-search' },
    CommunityPage: { component: CommunityPageScreen, path: 'communities/:id' },
    CommunityForm: { component: CommunityFormScreen, path: 'community-form' },
    DecisionLog: { component: DecisionLogScreen, path: 'communities/:id/decisions' },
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
