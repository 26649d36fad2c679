export default {
  Members: () => require('../../screens/sharing/MembersScreen').default,
  Join: () => require('../../screens/sharing/JoinScreen').default,
};
