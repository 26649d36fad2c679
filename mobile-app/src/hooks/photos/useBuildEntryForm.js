import { buildEntryOps } from '@pahiya/core/buildLog';
import { RECORD_TYPES } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useEntryForm from '../useEntryForm';
import useFormat from '../useFormat';
import { useTables } from '../useRecords';
import { useFormSave, useNewId } from '../useSave';
import useToday from '../useToday';

const { fields } = RECORD_TYPES.buildEntry;
const NAMES = ['vehicleId', 'title', 'photoIds', 'date', 'costInr', 'part', 'modId', 'notes'];

export default function useBuildEntryForm(entry, start, shareOps) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const save = useFormSave();
  const newId = useNewId();
  const tables = useTables();
  const today = useToday();
  const { inputs } = useFormat();
  const stored = entry ?? {
    ...start,
    modId: fields.modId.safeParse(start.modId).data,
    title: start.part,
    date: today,
    photoIds: [],
  };

  return useEntryForm({
    initial: {
      ...Object.fromEntries(NAMES.map((name) => [name, stored[name]])),
      logAsExpense: !entry?.costInr || Boolean(entry.expenseId),
    },
    fields,
    inputs: { costInr: inputs.amount },
    async onSubmit(values, changed) {
      const { logAsExpense: _, ...set } = entry ? changed : values;
      const ops = buildEntryOps(tables, { id: entry?.id ?? newId(), set, logAsExpense: values.logAsExpense });
      if (!(await save([...ops, ...shareOps(values.photoIds)], { message: t('build.saved') }))) return;
      navigation.goBack();
    },
  });
}
