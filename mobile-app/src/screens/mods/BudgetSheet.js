import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { amount } from '@pahiya/core/fields';
import { readAmount } from '@pahiya/core/input';
import Chip from '../../components/Chip';
import FormField from '../../components/fields/FormField';
import SubmitButton from '../../components/fields/SubmitButton';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import useEntryForm from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { budgetLabel } from './budgetLabel';

const PRESETS = [{}, ...[1000, 2500, 5000, 15_000, 50_000].map((budgetMax) => ({ budgetMax }))];

/** "From ₹0" is the same as no lower end. */
function readLowerEnd(text) {
  const read = readAmount(text);
  return read.value === 0 ? { value: null } : read;
}

export default function BudgetSheet({ budgetMin, budgetMax, onChoose, onClose }) {
  const { t } = useTranslation('mods');
  const { inputs } = useFormat();
  const form = useEntryForm({
    initial: { budgetMin, budgetMax },
    fields: { budgetMin: amount.nullable(), budgetMax: amount.nullable() },
    inputs: { budgetMin: { ...inputs.amount, read: readLowerEnd }, budgetMax: inputs.amount },
    check: (ends) => ({ budgetMax: ends.budgetMax && ends.budgetMin > ends.budgetMax && t('budget.backwards') }),
    onSubmit: onChoose,
  });

  return (
    <Sheet title={t('budget.title')} onClose={onClose}>
      <Row wrap style={styles.presets}>
        {PRESETS.map((preset) => {
          const label = budgetLabel(t, preset) ?? t('budget.any');
          const isChosen = !budgetMin && preset.budgetMax === budgetMax;
          return <Chip key={label} label={label} selected={isChosen} onPress={() => onChoose(preset)} />;
        })}
      </Row>
      <Row gap="md" align="flex-start">
        {['budgetMin', 'budgetMax'].map((name) => (
          <FormField
            key={name}
            form={form}
            name={name}
            label={t(`budget.${name}`)}
            prefix="₹"
            inputMode="decimal"
            onSubmitEditing={form.submit}
            grow
          />
        ))}
      </Row>
      <SubmitButton form={form} label={t('budget.apply')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ presets: { rowGap: 0 } });
