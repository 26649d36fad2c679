import { isOwnedBy, loggerOf, recordsLinkedTo } from '@pahiya/core/records';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState, useUser } from '../useAccount';
import { useRecords } from '../useRecords';

/** Gives `loggerName(record)`: who logged it, or nothing on a vehicle that has never been shared. */
export function useLoggerName() {
  const { t } = useTranslation('sharing');
  const { id: myId } = useUser();
  const table = useAccountState(({ tables }) => tables.vehicleMember);
  return useCallback(
    (record) => {
      const everyone = recordsLinkedTo(table, 'vehicleId', record.vehicleId);
      if (!everyone.length) return undefined;
      const userId = loggerOf(record, myId);
      return userId === myId ? t('you') : (everyone.find((one) => one.userId === userId)?.name ?? t('someone'));
    },
    [table, myId, t],
  );
}

/** The others who share a vehicle, such as "Ravi, Meena"; or with no id, the members of all this person's own. */
export function useOthersNames(vehicleId) {
  const { t } = useTranslation('sharing');
  const { id: myId } = useUser();
  const others = useRecords('vehicleMember').filter(
    (one) => !one.endedAt && one.userId !== myId && (vehicleId ? one.vehicleId === vehicleId : isOwnedBy(one, myId)),
  );
  return [...new Map(others.map(({ userId, name }) => [userId, name ?? t('someone')])).values()].join(', ');
}
