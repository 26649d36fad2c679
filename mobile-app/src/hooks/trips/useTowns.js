import { decodeRoute } from '@pahiya/core/trips';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const NONE = [];
const MOST_LABELS = 6;

const useTownTable = (enabled) =>
  useQuery({
    queryKey: ['towns'],
    queryFn: async () => import('@pahiya/core/towns'),
    enabled,
    staleTime: Infinity,
    structuralSharing: false,
  }).data;

/** The towns to name on a drawing of some lines. None until the table has loaded. */
export function useTownsAlong(lines) {
  const { language } = useTranslation().i18n;
  const table = useTownTable(lines.length > 0);
  return useMemo(() => table?.townsAlong(lines, language).slice(0, MOST_LABELS) ?? NONE, [table, lines, language]);
}

/** A title such as "Pune to Lonavala" for some trips in a row, or null. */
export function useSuggestedTitle(trips) {
  const { t, i18n } = useTranslation('trips');
  const route = trips.flatMap((trip) => trip.route || []).join(' ');
  const table = useTownTable(Boolean(route));
  const ends = useMemo(() => table?.endsOfRoute(decodeRoute(route), i18n.language), [table, route, i18n.language]);
  return ends ? t(`titles.${ends.shape}`, ends) : null;
}
