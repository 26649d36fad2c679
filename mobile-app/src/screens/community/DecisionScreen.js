import { MODERATION_ACTIONS, reasonFields } from '@pahiya/core/community';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import Chip from '../../components/Chip';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import Row from '../../components/Row';
import Text from '../../components/Text';
import FormField from '../../components/fields/FormField';
import { useModerationActions } from '../../hooks/community/useModeration';
import useEntryForm, { useFormValues } from '../../hooks/useEntryForm';

const READY_REASONS = {
  visible: ['decide.withinRules', 'decide.mistake'],
  hidden: ['decide.secondLook', 'decide.againstRules'],
  removed: ['decide.againstRules', 'reasons.spam', 'reasons.abuse', 'reasons.dangerous'],
};

/** Asks a moderator for the reason that an action is logged with. */
export default function DecisionScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { targetType, targetId, action } = route.params;
  const { decide } = useModerationActions();
  const form = useEntryForm({
    namespace: 'community',
    initial: { reason: null },
    fields: reasonFields,
    async onSubmit({ reason }) {
      await decide({ targetType, targetId, action, reason });
      toast.success(t(`decide.${action}.done`));
      navigation.goBack();
    },
  });
  const { reason: given } = useFormValues(form);
  const ready = READY_REASONS[MODERATION_ACTIONS[action]?.status];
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
