import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { tracker } from '../services/sharedTracker.js';

/** A function that does all that is waiting, and then has everything read again. */
export function useResume() {
  const client = useQueryClient();
  return useCallback(async () => {
    await tracker.resume();
    await client.invalidateQueries();
  }, [client]);
}
