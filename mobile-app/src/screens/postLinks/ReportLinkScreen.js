import { REPORT_REASONS } from '@pahiya/core/community';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ChipsField from '../../components/fields/ChipsField';
import Screen from '../../components/Screen';
import { useApi } from '../../hooks/useAccount';
import { failureMessage } from '../../i18n/messages';

/** Where "Report this post" on a public page leads. */
export default function ReportLinkScreen({ route, navigation }) {
  const { t } = useTranslation('community');
  const api = useApi();
  const [reason, setReason] = useState(null);
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: () => api.post(`/p/${encodeURIComponent(route.params.code)}/reports`, { reason }),
  });

  if (data) {
    return (
      <Screen title={t('report.post')}>
        <EmptyState icon={Flag} title={t(data.isRepeat ? 'report.repeat' : 'report.done')}>
          <Button label={t('postLinks:report.leave')} onPress={() => navigation.popTo('Tabs')} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('report.post')}
      footer={
        <Button label={t('postLinks:report.send')} disabled={!reason} busy={isPending} onPress={() => mutate()} />
      }
    >
      <ChipsField
        label={t('report.title')}
        hint={t('report.message')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      {error && (
        <Banner tone="bad" message={error.fields?.targetId ? t('postLinks:report.own') : failureMessage(t, error)} />
      )}
    </Screen>
  );
}
