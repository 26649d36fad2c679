import { expenseEditOps, expenseOps } from '@pahiya/core/expenses';
import { joinedBillOps, serviceMatching } from '@pahiya/core/maintenance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobNames } from '../../libs/service/visitWords';
import useSameBillQuestion from '../service/useSameBillQuestion';
import { useAccount } from '../useAccount';
import useFormat from '../useFormat';
import { useFormSave } from '../useSave';
import useSaveFill from './useSaveFill';

/** How the expense form saves: `add(fields, options)`, and `update(expense, changed)`. Each resolves to whether it did. */
export default function useSaveExpense() {
  const { t } = useTranslation('expenses');
  const { inr } = useFormat();
  const account = useAccount();
  const save = useFormSave();
  const saveFill = useSaveFill();
  const askSameBill = useSameBillQuestion();
  const [id] = useState(account.newId);

  async function add(fields, { undoable }) {
    if (fields.category === 'fuel') return saveFill(id, fields);
    const { tables } = account.state.getState();
    const { amountInr } = fields;
    const service = serviceMatching(tables, fields);
    const answer = service
      ? await askSameBill({ name: jobNames(t, service), amountInr, date: service.date })
      : 'separate';
    if (!answer) return false;
    const ops = answer === 'same' ? joinedBillOps(tables, service, id, fields) : expenseOps(id, fields);
    return save(ops, { message: t('savedAmount', { amount: inr(amountInr) }), undoable });
  }

  const update = (expense, changed) => save(expenseEditOps(expense, changed, id), { message: t('saved') });

  return { add, update };
}
