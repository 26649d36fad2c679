import { reasonFields } from '@pahiya/core/community';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from '../../components/toast';
import Chip from '../../components/Chip';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import Row from '../../components/Row';
import Text from '../../components/Text';
import FormField from '../../components/fields/FormField';
import { useModerationActions } from '../../hooks/community/useModeration';
import useEntryForm, { useFormValues } from '../../hooks/useEntryForm';

const LENIENT = ['decide.withinRules', 'decide.mistake'];
const STERN = ['decide.againstRules', 'reasons.spam', 'reasons.abuse', 'reasons.dangerous'];

const READY_REASONS = {
  dismiss: LENIENT,
  restore: LENIENT,
  unban: LENIENT,
  hide: ['decide.secondLook', 'decide.againstRules'],
  remove: STERN,
  uphold: STERN,
  removeMember: STERN,
  ban: STERN,
};

/** Asks a moderator for the reason that an action is logged with. `revision` is that of the post or comment they saw. */
export default function DecisionScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { targetType, targetId, action, communityId, revision } = route.params;
  const { decide } = useModerationActions();
  const form = useEntryForm({
    namespace: 'community',
    initial: { reason: null },
    fields: reasonFields,
    async onSubmit({ reason }) {
      try {
        await decide({ targetType, targetId, action, communityId, reason, revision: revision && Number(revision) });
        toast.success(t(`decide.${action}.done`));
      } catch (failure) {
        if (failure.code !== 'decided') throw failure;
        toast.error(t(`decide.overtaken.${failure.current.status}`), { duration: 6000 });
      }
      navigation.goBack();
    },
  });
  const { reason: given } = useFormValues(form);
  const ready = READY_REASONS[action];
  if (!ready) return <GoneScreen />;

  return (
    <FormScreen form={form} title={t(`decide.${action}.title`)} submitLabel={t(`decide.${action}.action`)}>
      <Text color="quiet">{t(`decide.${action}.message`)}</Text>
      <Row wrap style={styles.ready}>
        {ready.map((key) => (
          <Chip
            key={key}
            selected={given === t(key)}
            label={t(key)}
            onPress={() => form.api.setFieldValue('reason', t(key))}
          />
        ))}
      </Row>
      <FormField form={form} name="reason" label={t('decide.reason')} required multiline />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ ready: { rowGap: 0 } });
