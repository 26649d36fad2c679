import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Reads a stale query again when its screen comes back into view, and gives the query back. */
export default function useRereadOnReturn(query) {
  const navigation = useNavigation();
  const { isStale, refetch } = query;
  useEffect(
    () => navigation.addListener('focus', () => isStale && refetch({ cancelRefetch: false })),
    [navigation, isStale, refetch],
  );
  return query;
}
