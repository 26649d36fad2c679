import { SPENDING_CATEGORIES } from '@pahiya/core/expenses';
import { KIND_AMOUNTS } from '@pahiya/core/logbooks';
import { useTranslation } from 'react-i18next';

/** The names of rows' kinds, and of columns and their meanings. */
export default function useImportWords() {
  const { t } = useTranslation('transfer');
  const kindName = (kind) =>
    t(SPENDING_CATEGORIES.includes(kind) ? `expenses:categories.${kind}` : `import.kinds.${kind}`);
  return {
    kindName,
    columnName: (title, position) => title || t('import.column', { number: position + 1 }),
    meaningName: (meaning) =>
      KIND_AMOUNTS[meaning]
        ? t('import.amountsOf', { kind: kindName(KIND_AMOUNTS[meaning]) })
        : t(`import.meanings.${meaning}`),
  };
}
