import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MOD_SORTS } from '@pahiya/core/mods';
import Chip from '../../components/Chip';
import { choose } from '../../components/dialogs';
import { space } from '../../theme';
import { budgetLabel } from './budgetLabel';
import BudgetSheet from './BudgetSheet';
import FitChip from './FitChip';

const [USUAL_SORT] = MOD_SORTS;

export default function FilterChips({ filters: { vehicle, sort = USUAL_SORT, budgetMin, budgetMax }, onChange }) {
  const { t } = useTranslation('mods');
  const [isAskingBudget, setAskingBudget] = useState(false);
  const budget = budgetLabel(t, { budgetMin, budgetMax });
  const isSorted = sort !== USUAL_SORT;

  function chooseBudget(ends) {
    setAskingBudget(false);
    onChange({ budgetMin: ends.budgetMin?.toString(), budgetMax: ends.budgetMax?.toString() });
  }

  async function pickSort() {
    const options = MOD_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }));
    const chosen = await choose({ title: t('sort.title'), options, value: sort });
    if (chosen) onChange({ sort: chosen });
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.track}
        contentContainerStyle={styles.chips}
      >
        <FitChip vehicle={vehicle} onChange={(vehicleId) => onChange({ vehicleId })} />
        <Chip
          selected={Boolean(budget)}
          label={budget ?? t('budget.title')}
          trailingIcon={ChevronDown}
          onPress={() => setAskingBudget(true)}
        />
        <Chip
          selected={isSorted}
          label={t(isSorted ? `sort.${sort}` : 'sort.title')}
          trailingIcon={ChevronDown}
          onPress={pickSort}
        />
      </ScrollView>
      {isAskingBudget && (
        <BudgetSheet {...{ budgetMin, budgetMax }} onChoose={chooseBudget} onClose={() => setAskingBudget(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
