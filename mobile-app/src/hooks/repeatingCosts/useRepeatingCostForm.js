import { EVERY_WEEKDAY } from '@pahiya/core/expenses';
import { isSameValue, omitFields, pickFields, RECORD_TYPES } from '@pahiya/core/records';
import { correctionOps, editFromTodayOps, repeatingCostOps, scheduleIn } from '@pahiya/core/repeatingCosts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { choose } from '../../components/dialogs';
import { fillUntyped } from '../../libs/service/prefill';
import { useAccount, useUser } from '../useAccount';
import useEntryForm from '../useEntryForm';
import useFormat from '../useFormat';
import { useFormSave } from '../useSave';
import useToday from '../useToday';

const { fields } = RECORD_TYPES.repeatingCost;
const NAMES = ['vehicleId', 'category', 'amountInr', 'every', 'weekdays', 'startsOn', 'endsOn', 'count', 'note'];
const REWRITE_PAYMENTS = ['amountInr', 'every', 'weekdays'];

const usualFor = (category) => ({
  every: { rent: 'day', insurance: 'year', papers: 'year' }[category] ?? 'month',
  ends: category === 'emi' ? 'count' : 'never',
});

/** A cost's fields from the form's values, where `ends` names the one of `endsOn` and `count` that applies. */
export const fieldsOf = ({ ends, ...values }) => ({
  ...values,
  weekdays: values.every === 'day' ? [...values.weekdays].sort() : EVERY_WEEKDAY,
  endsOn: ends === 'endsOn' ? values.endsOn : null,
  count: ends === 'count' ? values.count : null,
});

/** The form of a saved `cost`, or of a new one for `vehicleId` that starts from a route's `params`. */
export default function useRepeatingCostForm({ cost, vehicleId, params }) {
  const { t } = useTranslation('repeatingCosts');
  const navigation = useNavigation();
  const format = useFormat();
  const account = useAccount();
  const user = useUser();
  const today = useToday();
  const save = useFormSave();
  const tablesNow = () => account.state.getState().tables;

  const [initial] = useState(() => {
    if (cost) {
      const { amountInr } = scheduleIn(tablesNow(), cost, today);
      return { ...pickFields(cost, NAMES), amountInr, ends: ['endsOn', 'count'].find((name) => cost[name]) ?? 'never' };
    }
    const category = fields.category.safeParse(params.category).data ?? 'emi';
    return {
      ...RECORD_TYPES.repeatingCost.defaults,
      ...usualFor(category),
      vehicleId,
      category,
      amountInr: fields.amountInr.safeParse(Number(params.amountInr)).data,
      startsOn: fields.startsOn.safeParse(params.date).data ?? today,
    };
  });

  /** Resolves to nothing if the owner backs out of saying whether past payments change too. */
  async function editOps(set) {
    const before = fieldsOf(initial);
    const changed = pickFields(
      set,
      NAMES.filter((name) => !isSameValue(set[name], before[name])),
    );
    const { payments, nextOn } = scheduleIn(tablesNow(), cost, today);
    const mayKeepPast =
      nextOn && payments[0]?.date < today && !changed.startsOn && REWRITE_PAYMENTS.some((name) => name in changed);
    const options = ['fromToday', 'all'].map((value) => ({
      value,
      label: t(`since.${value}`),
      subtitle: t(`since.${value}Hint`),
    }));
    const since = mayKeepPast ? await choose({ title: t('since.title'), options }) : 'all';
    return since && (since === 'all' ? correctionOps : editFromTodayOps)(tablesNow(), cost, changed, today);
  }

  const form = useEntryForm({
    initial,
    fields: omitFields(fields, ['weekdays']),
    inputs: { amountInr: format.inputs.amount, count: format.inputs.whole },
    check: (values) => ({
      weekdays: values.every === 'day' && !values.weekdays.length && t('form.pickDay'),
      ...(values.ends !== 'never' && !values[values.ends] && { [values.ends]: t('problems.required') }),
      ...(values.ends === 'endsOn' && values.endsOn < values.startsOn && { endsOn: t('problems.endsBeforeStart') }),
    }),
    async onSubmit(values) {
      const ops = cost ? await editOps(fieldsOf(values)) : repeatingCostOps(tablesNow(), user.id, fieldsOf(values));
      if (ops && (await save(ops, { message: t(cost ? 'saved' : 'added') }))) navigation.goBack();
    },
  });

  return {
    form,
    onCategoryChange(category) {
      if (cost) return;
      const { every, ends } = usualFor(category);
      fillUntyped(form, form.isTyped('count') ? { every } : { every, ends });
    },
    // A hidden field must not hold the form up with a half-typed value.
    onEndsChange: (ends) => ends !== 'count' && form.fill('count', initial.count),
  };
}
