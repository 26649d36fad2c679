import { useTranslation } from 'react-i18next';
import Button from '../Button';
import useAttempt from '../../hooks/community/useAttempt';
import { useCommunityActions } from '../../hooks/community/useCommunities';

export default function JoinButton({ community: { id, name, isBanned }, ...props }) {
  const { t } = useTranslation('community');
  const { join } = useCommunityActions();
  const attempt = useAttempt();
  if (isBanned) return null;
  return (
    <Button
      key={id}
      small
      label={t('join.action')}
      aria-label={t('join.named', { name })}
      onPress={() => attempt(join(id), t('join.done', { name }))}
      {...props}
    />
  );
}
