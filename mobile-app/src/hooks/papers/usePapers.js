import { gloveboxOf, papersIn } from '@pahiya/core/papers';
import { PAPER_TYPES, typesFor } from '@pahiya/core/reminders';
import { useMemo } from 'react';
import { useTables } from '../useRecords';

/** Every Paper of the account, past ones too. */
export function usePapers() {
  const { paper, paperCopy, licence, licenceCopy, reminder } = useTables();
  return useMemo(
    () => papersIn({ paper, paperCopy, licence, licenceCopy, reminder }),
    [paper, paperCopy, licence, licenceCopy, reminder],
  );
}

/** As `gloveboxOf`, with the types that the vehicle needs but is `missing`. With no vehicle, it holds only a licence. */
export function useGlovebox(vehicle) {
  const { current, leftOver } = gloveboxOf(usePapers(), vehicle?.id);
  const needed = vehicle ? typesFor(vehicle, PAPER_TYPES) : [];
  return { current, leftOver, missing: needed.filter((type) => !current.some((paper) => paper.type === type)) };
}
