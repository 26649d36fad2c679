import { isStaff } from '@pahiya/core/community';
import Badge from '../../components/Badge';

export default function UserBadges({ user }) {
  return (
    <span className="flex flex-wrap justify-end gap-1">
      {isStaff(user) && <Badge>Staff</Badge>}
      {user.isPremium && <Badge tone="good">Premium</Badge>}
      {user.suspended && <Badge tone="bad">Suspended</Badge>}
      {user.deletionRequestedAt && <Badge tone="due">Leaving</Badge>}
    </span>
  );
}
