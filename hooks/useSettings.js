import { queryOptions, useQuery } from '@tanstack/react-query';
import { tracker } from '../services/sharedTracker.js';

export const settingsQuery = queryOptions({
  queryKey: ['settings'],
  queryFn: () => tracker.settings(),
});

/** Loaded before any screen mounts. */
export function useSettings() {
  return useQuery(settingsQuery).data;
}
