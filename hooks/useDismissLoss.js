import { useMutation, useQueryClient } from '@tanstack/react-query';
import { tracker } from '../services/sharedTracker.js';
import { statusQuery } from './useStatus.js';

export function useDismissLoss() {
  const client = useQueryClient();
  return useMutation({
    meta: { failure: 'That could not be dismissed' },
    mutationFn: () => tracker.dismissLoss(),
    onSuccess: () => client.invalidateQueries({ queryKey: statusQuery.queryKey }),
  });
}
