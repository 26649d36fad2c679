import { localDay } from '@pahiya/core/dates';
import { purgeDateOf } from '@pahiya/core/deletion';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import { useCancelDeletion } from '../../hooks/account/useLeaving';
import { useUser } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import useSignOut from '../../hooks/useSignOut';
import { failureMessage } from '../../i18n/messages';

/** What someone sees on signing in to an account whose deletion they asked for. */
export default function DeletionPendingScreen() {
  const { t } = useTranslation('account');
  const { fullDate, time } = useFormat();
  const user = useUser();
  const signOut = useSignOut();
  const { mutate: keep, isPending, error } = useCancelDeletion();
  const purgeAt = purgeDateOf(user.deletionRequestedAt);
  const deadline = { date: fullDate(localDay(purgeAt)), time: time(purgeAt) };

  return (
    <Screen
      title={t('appName')}
      leading={<Logo />}
      footer={
        <>
          {error && <Banner tone="bad" message={failureMessage(t, error)} />}
          <Button label={t('deletion.pending.keep')} busy={isPending} onPress={keep} />
          <Button kind="plain" label={t('deletion.pending.leave')} onPress={signOut} />
        </>
      }
    >
      <EmptyState
        icon={Hourglass}
        title={t('deletion.pending.title')}
        message={t('deletion.pending.message', deadline)}
      />
    </Screen>
  );
}
