import Users from 'lucide-react-native/icons/users';

export default {
  chunk: () => import('../chunks/community'),
  tab: { name: 'Community', path: 'community', icon: Users },
  screens: {
    Activity: { path: 'activity' },
    CommunitySearch: { path: 'community-search' },
    CommunityPage: { path: 'communities/:id' },
    CommunityForm: { path: 'community-form' },
    DecisionLog: { path: 'communities/:id/decisions' },
    Bans: { path: 'communities/:id/bans' },
    Decision: { path: 'moderate/:targetType/:targetId/:action' },
    Compose: { path: 'compose' },
    Post: { path: 'posts/:id' },
    PostLink: { path: 'posts/:id/link' },
    ReportLink: { path: 'report/:code' },
    EditText: { path: 'posts/:id/edit' },
    Profile: { path: 'people/:id' },
    Follows: { path: 'people/:id/:side' },
    PublicVehicle: { path: 'people/:ownerId/vehicles/:id' },
    EditProfile: { path: 'edit-profile' },
    BlockedPeople: { path: 'blocked-people' },
  },
};
