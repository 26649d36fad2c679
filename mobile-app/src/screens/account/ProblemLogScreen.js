import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useProblemLog from '../../hooks/account/useProblemLog';
import useFormat from '../../hooks/useFormat';

export default function ProblemLogScreen() {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { problems, send, clear } = useProblemLog();

  if (!problems.length) {
    return (
      <Screen title={t('settings.links.ProblemLog.title')}>
        <EmptyState icon={CircleCheck} title={t('problemLog.empty')} message={t('problemLog.about')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('settings.links.ProblemLog.title')}
      actions={<IconButton icon={Trash} label={t('clear')} onPress={clear} />}
      footer={<Button icon={Send} label={t('problemLog.send')} onPress={send} />}
    >
      <Text color="quiet">{t('problemLog.about')}</Text>
      {problems.map(({ at, times, place, summary, frames }, index) => (
        <Card key={index}>
          <Stack gap="xs">
            <Text variant="strong">{summary}</Text>
            <Text color="quiet">
              {[place, format.ago(at), times > 1 && t('problemLog.times', { times })].filter(Boolean).join(' · ')}
            </Text>
            {frames.length > 0 && (
              <Text variant="small" color="quiet">
                {frames.join('\n')}
              </Text>
            )}
          </Stack>
        </Card>
      ))}
    </Screen>
  );
}
