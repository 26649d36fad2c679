import { readInviteCode } from '@pahiya/core/sharing';
import { vehicleName } from '@pahiya/core/vehicles';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import TextField from '../../components/fields/TextField';
import VehicleCover from '../../components/photos/VehicleCover';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { toast } from '../../components/toast';
import { useAccount } from '../../hooks/useAccount';
import { failureMessage, reportFailure } from '../../i18n/messages';
import SharingTerms from './SharingTerms';

/** Takes a code, typed or from a link, says what it is for and what will be seen, and only then joins. */
export default function JoinScreen({ navigation, route }) {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const given = route.params?.code;
  const code = given && readInviteCode(given);
  const [typed, setTyped] = useState(given ?? '');
  const preview = useQuery({
    queryKey: ['invite', code],
    queryFn: () => account.api.post('/invites/preview', { code }),
    enabled: Boolean(code),
    // Each wrong try counts against a limit.
    retry: false,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  async function openVehicle(id) {
    await account.sync();
    if (account.state.getState().tables.vehicle?.has(id)) navigation.replace('VehicleDetail', { id });
    else navigation.popToTop();
  }

  async function join() {
    try {
      await openVehicle((await account.api.post('/invites/accept', { code })).id);
    } catch (failure) {
      // The reply to an earlier tap may have been lost.
      if (failure.code === 'alreadyMember') await openVehicle(failure.vehicleId);
      else toast.error(reportFailure(t, failure, 'sharing'));
    }
  }

  if (preview.data) {
    const { vehicle, ownerName } = preview.data;
    return (
      <Screen
        title={t('join.title')}
        footer={<Button label={t('join.action', { vehicle: vehicle.model })} onPress={join} />}
      >
        <Row gap="md">
          <VehicleCover vehicle={vehicle} style={styles.drawing} />
          <Stack gap="none" grow>
            <Text variant="heading">{vehicleName(vehicle)}</Text>
            <Text color="quiet">{t('join.from', { name: ownerName ?? t('someone') })}</Text>
          </Stack>
        </Row>
        <SharingTerms />
        <Text color="quiet">{t('join.afterwards')}</Text>
      </Screen>
    );
  }

  const isAsked = typed === given;
  const failure = isAsked && (code ? preview.error : undefined);
  const error = isAsked && (code ? failure && failureMessage(t, failure) : t('join.malformed'));
  const look = () => (isAsked && code ? preview.refetch() : navigation.setParams({ code: typed }));
  const footer = failure?.vehicleId ? (
    <Button label={t('join.open')} onPress={() => openVehicle(failure.vehicleId)} />
  ) : (
    <Button label={t('join.next')} busy={preview.isFetching} onPress={look} />
  );
  return (
    <Screen title={t('join.title')} footer={footer}>
      <TextField
        label={t('invite.code')}
        hint={t('join.hint')}
        error={error || undefined}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={look}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!given}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ drawing: { width: 104, height: 68 } });
