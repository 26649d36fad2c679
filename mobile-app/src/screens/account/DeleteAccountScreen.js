import { localDay } from '@pahiya/core/dates';
import { GRACE_DAYS, purgeDateOf } from '@pahiya/core/deletion';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import MembersWarning from '../../components/sharing/MembersWarning';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useDeleteAccount } from '../../hooks/account/useLeaving';
import { useHasPremium } from '../../hooks/account/usePremium';
import useFormat from '../../hooks/useFormat';
import useOnline from '../../hooks/useOnline';

const STEPS = [
  { name: 'now', icon: EyeOff, tone: 'due' },
  { name: 'grace', icon: RotateCcw, tone: 'good' },
  { name: 'purge', icon: Trash, tone: 'bad' },
];

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { fullDate } = useFormat();
  const isOnline = useOnline();
  const isPremium = useHasPremium();
  const deleteAccount = useDeleteAccount();
  const when = { days: GRACE_DAYS, date: fullDate(localDay(purgeDateOf(Date.now()))) };

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          {!isOnline && <Banner tone="quiet" message={t('errors.offline')} />}
          <Button kind="danger" label={t('deletion.action')} disabled={!isOnline} onPress={deleteAccount} />
        </>
      }
    >
      <MembersWarning />
      {STEPS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row gap="md" align="flex-start">
            <IconTile icon={icon} tone={tone} />
            <Stack gap="none" grow>
              <Text variant="name">{t(`deletion.steps.${name}.title`, when)}</Text>
              <Text color="quiet">{t(`deletion.steps.${name}.message`)}</Text>
            </Stack>
          </Row>
        </Card>
      ))}
      {isPremium && (
        <>
          <Banner message={t('deletion.subscription')} />
          <Button kind="outline" label={t('deletion.exportFirst')} onPress={() => navigation.navigate('Export')} />
        </>
      )}
    </Screen>
  );
}
