import { hasTarget } from '@pahiya/core/reminders';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardSlice from '../../components/CardSlice';
import FormField from '../../components/fields/FormField';
import SwitchRow from '../../components/fields/SwitchRow';
import useReminderWords from '../../hooks/service/useReminderWords';
import { intervalIn, namesFor, nextTargets } from '../../libs/service/repeatFields';
import { space } from '../../theme';
import IntervalFields from './IntervalFields';

/** Whether and when to be reminded of one job again. */
export default function NextReminderFields({ form, values, job, title, onSwitch }) {
  const { t } = useTranslation('service');
  const words = useReminderWords();
  const { remind, everyMonths, everyKm } = namesFor(job);
  const interval = intervalIn(values, job);
  const targets = interval && nextTargets(values, interval);
  return (
    <CardSlice first last>
      <FormField
        form={form}
        name={remind}
        as={SwitchRow}
        label={t('visit.remind', { name: words.name({ type: job, title }) })}
        hint={targets && hasTarget(targets) ? t('visit.next', { targets: words.targets(targets) }) : undefined}
        onChange={onSwitch}
      />
      {interval && (
        <View style={styles.interval}>
          <IntervalFields form={form} months={everyMonths} km={everyKm} />
        </View>
      )}
    </CardSlice>
  );
}

const styles = StyleSheet.create({ interval: { paddingBottom: space.md } });
