import { localDay } from '@pahiya/core/dates';
import { isOwnedBy, peopleOf } from '@pahiya/core/records';
import { MAX_MEMBERS } from '@pahiya/core/sharing';
import { vehicleName } from '@pahiya/core/vehicles';
import { useQuery } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import GoneScreen from '../../components/GoneScreen';
import HeroCard from '../../components/HeroCard';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { toast } from '../../components/toast';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import useOnline from '../../hooks/useOnline';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { reportFailure } from '../../i18n/messages';
import MemberList from './MemberList';
import RecentDrives from './RecentDrives';
import SharingTerms from './SharingTerms';

// A code is often read out to someone in the room, who should then appear in the list.
const WATCH_MS = 5000;

/** A vehicle's `open` invites, and the `latest` one made here, whose code is known only until this screen closes. */
function useInvites(vehicleId) {
  const account = useAccount();
  const path = `/vehicles/${vehicleId}/invites`;
  const [made, setMade] = useState(null);
  const { data, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['invites', vehicleId],
    queryFn: () => account.api.get(path),
    staleTime: 0,
    refetchInterval: Boolean(made) && WATCH_MS,
  });
  const open = data?.items ?? [];
  const isSpent = made && dataUpdatedAt > made.at && !open.some(({ id }) => id === made.id);
  useEffect(() => void account.sync(), [account, isSpent]);

  async function create() {
    // The vehicle may not have reached the server yet.
    await account.sync();
    const invite = await account.api.post(path);
    await refetch();
    setMade({ ...invite, at: Date.now() });
  }
  const withdraw = (id) => account.api.delete(`${path}/${id}`).finally(refetch);
  return { open, latest: isSpent ? null : made, create, withdraw };
}

function OwnersScreen({ vehicle }) {
  const { t } = useTranslation('sharing');
  const { shareText } = useServices();
  const format = useFormat();
  const isOnline = useOnline();
  const peopleCount = useAccountState(({ tables }) => peopleOf(tables, vehicle.id).length);
  const { open, latest, create, withdraw } = useInvites(vehicle.id);
  const showFailure = (failure) => toast.error(reportFailure(t, failure, 'sharing'));
  const validity = ({ expiresAt }) => t('invite.validity', { date: format.date(localDay(expiresAt)) });
  const obstacle = peopleCount > MAX_MEMBERS ? 'vehicleFull' : !isOnline && 'offline';

  async function send() {
    const text = t('invite.text', { vehicle: vehicleName(vehicle), url: latest.url, code: latest.code });
    if ((await shareText(text)) === 'copied') toast.success(t('invite.copied'));
  }

  const footer = latest ? (
    <Button icon={Send} label={t('invite.send')} onPress={() => send().catch(showFailure)} />
  ) : (
    <>
      {obstacle && <Banner tone="quiet" message={t(`errors.${obstacle}`)} />}
      <Button
        icon={UserPlus}
        label={t('invite.create')}
        disabled={Boolean(obstacle)}
        onPress={() => create().catch(showFailure)}
      />
    </>
  );

  return (
    // The key brings a new code into view, however far the terms had been scrolled.
    <Screen key={latest?.id} title={t('members.title', { vehicle: vehicle.model })} footer={footer}>
      {latest && (
        <HeroCard>
          <Stack gap="xs">
            <Text variant="label" color="quiet">
              {t('invite.code')}
            </Text>
            <Text testID="invite-code" variant="title" selectable>
              {latest.code}
            </Text>
          </Stack>
          <Text color="quiet">{t('invite.how')}</Text>
        </HeroCard>
      )}
      {!latest && peopleCount < 2 && <Text color="quiet">{t('members.about', { most: MAX_MEMBERS })}</Text>}
      <MemberList vehicle={vehicle} />
      {open.length > 0 && (
        <RowCard>
          {open.map((invite) => (
            <ListRow
              key={invite.id}
              testID="invite"
              icon={Ticket}
              tone="due"
              title={t('invite.open')}
              subtitle={validity(invite)}
              trailing={
                <Button
                  kind="link"
                  label={t('invite.withdraw')}
                  onPress={() => withdraw(invite.id).catch(showFailure)}
                />
              }
            />
          ))}
        </RowCard>
      )}
      {latest && (
        <Button small kind="outline" label={t('invite.another')} onPress={() => create().catch(showFailure)} />
      )}
      <RecentDrives vehicleId={vehicle.id} />
      <SharingTerms />
    </Screen>
  );
}

export default function MembersScreen({ route }) {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const vehicle = useRecord('vehicle', route.params.vehicleId);
  if (!vehicle) return <GoneScreen />;
  if (isOwnedBy(vehicle, account.id)) return <OwnersScreen vehicle={vehicle} />;
  return (
    <Screen title={t('members.title', { vehicle: vehicle.model })}>
      <MemberList vehicle={vehicle} />
      <RecentDrives vehicleId={vehicle.id} />
      <SharingTerms />
    </Screen>
  );
}
