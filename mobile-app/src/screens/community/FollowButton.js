import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import useAttempt from '../../hooks/community/useAttempt';
import { usePeopleActions } from '../../hooks/community/usePeople';
import { useUser } from '../../hooks/useAccount';

export default function FollowButton({ person: { id, handle, isFollowing }, kind }) {
  const { t } = useTranslation('community');
  const { setFollowing } = usePeopleActions();
  const attempt = useAttempt();
  if (useUser().id === id) return null;
  const label = t(isFollowing ? 'profile.unfollow' : 'profile.follow');
  return (
    <Button
      key={id}
      small
      kind={isFollowing ? 'plain' : kind}
      label={label}
      aria-label={`${label} @${handle}`}
      onPress={() => attempt(setFollowing(id, !isFollowing))}
    />
  );
}
