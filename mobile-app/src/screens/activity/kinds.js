import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';

const toPost = ({ postId, commentId }) => ['Post', { id: postId, ...(commentId && { commentId }) }];
const toCommunity = ({ community }) => ['CommunityPage', { id: community.id }];

const GOOD_NEWS = { icon: ShieldCheck, tone: 'good' };
const BAD_NEWS = { icon: ShieldAlert, tone: 'due' };

/**
 * Each kind of activity: the `icon` and `tone` of one that names no person, and what it `opens`, as a screen's name and
 * params. Its words are under `kinds` in activity.json.
 */
export default {
  comment: { opens: toPost },
  reply: { opens: toPost },
  like: { opens: toPost },
  follow: { opens: ({ actor }) => ['Profile', { id: actor.id }] },
  hide: { ...BAD_NEWS, opens: toPost },
  remove: { ...BAD_NEWS, opens: toPost },
  restore: { ...GOOD_NEWS, opens: toPost },
  reportActioned: GOOD_NEWS,
  reportDismissed: { icon: ShieldCheck, tone: 'quiet' },
  removeMember: { ...BAD_NEWS, opens: toCommunity },
  ban: { ...BAD_NEWS, opens: toCommunity },
  suspend: BAD_NEWS,
  unsuspend: GOOD_NEWS,
  resetName: { ...BAD_NEWS, opens: () => ['EditProfile'] },
  hideVehicle: BAD_NEWS,
  showVehicle: GOOD_NEWS,
  modApproved: { icon: Sparkles, tone: 'good', opens: ({ details }) => ['ModDetail', { id: details.modId }] },
  modDeclined: { icon: Sparkles, tone: 'quiet', opens: () => ['ModSuggestions'] },
};
