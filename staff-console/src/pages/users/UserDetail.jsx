import { purgeDateOf } from '@pahiya/core/deletion';
import { useRead } from '../../api/queries';
import Card from '../../components/Card';
import Facts from '../../components/Facts';
import QueryState from '../../components/QueryState';
import { formatDate } from '../../format';
import History from '../log/History';
import NameResetButton from './NameResetButton';
import PremiumButton from './PremiumButton';
import PublicVehicles from './PublicVehicles';
import SuspensionButton from './SuspensionButton';
import UserBadges from './UserBadges';

function planOf({ isPremium, premiumUntil }) {
  if (!isPremium) return 'Free';
  return premiumUntil ? `Premium until ${formatDate(premiumUntil)}` : 'Premium, with no end date';
}

export default function UserDetail({ id }) {
  return (
    <QueryState query={useRead(`/staff/users/${encodeURIComponent(id)}`)}>
      {(user) => (
        <>
          <Card title={user.displayName ?? 'New account'} actions={<UserBadges user={user} />}>
            <Facts
              facts={{
                Handle: user.handle && `@${user.handle}`,
                Email: user.email,
                Mobile: user.phone,
                City: [user.city, user.state].filter(Boolean).join(', '),
                Joined: formatDate(user.createdAt),
                Plan: planOf(user),
                'Will be erased': user.deletionRequestedAt && formatDate(purgeDateOf(user.deletionRequestedAt)),
              }}
            />
            <div className="flex flex-wrap gap-2 border-t border-hairline pt-4">
              <PremiumButton user={user} />
              {user.handle && <NameResetButton person={user} />}
              <SuspensionButton person={user} />
            </div>
          </Card>
          {user.handle && !user.deletionRequestedAt && <PublicVehicles ownerId={user.id} />}
          <History targetId={user.id} />
        </>
      )}
    </QueryState>
  );
}
