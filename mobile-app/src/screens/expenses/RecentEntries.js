import { entriesToRepeat } from '@pahiya/core/expenses';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import { CATEGORY_ICONS } from '../../components/expenses/categoryIcons';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';

/** A vehicle's usual tolls and the like. One tap logs one again. */
export default function RecentEntries({ vehicleId, onRepeat }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const account = useAccount();
  const today = useToday();
  const entries = useMemo(
    () => entriesToRepeat(account.state.getState().tables, today, vehicleId),
    [account, today, vehicleId],
  );
  if (!entries.length) return null;
  return (
    <Stack gap="xs">
      <Text variant="label" color="quiet">
        {t('logAgain')}
      </Text>
      <Row wrap style={styles.chips}>
        {entries.map((entry) => (
          <Chip
            key={entry.key}
            testID="recent-entry"
            icon={CATEGORY_ICONS[entry.category]}
            label={`${format.inr(entry.amountInr)} · ${entry.note || t(`categories.${entry.category}`)}`}
            onPress={() => onRepeat(entry)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
