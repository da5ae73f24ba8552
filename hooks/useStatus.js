import { queryOptions, useQuery } from '@tanstack/react-query';
import { tracker } from '../services/sharedTracker.js';

export const statusQuery = queryOptions({ queryKey: ['status'], queryFn: () => tracker.tick() });

const withoutRevision = ({ revision: _revision, ...status }) => status;

/** Today's date, the latest night and the state of recording. Loaded before any screen mounts. */
export function useStatus() {
  return useQuery({ ...statusQuery, select: withoutRevision }).data;
}
