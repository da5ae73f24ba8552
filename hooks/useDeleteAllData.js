import { useMutation, useQueryClient } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';
import { tracker } from '../services/sharedTracker.js';

export function useDeleteAllData() {
  const client = useQueryClient();
  return useMutation({
    meta: { failure: 'Your data was not deleted' },
    mutationFn: () => tracker.deleteAllData(),
    async onSuccess() {
      client.removeQueries({ type: 'inactive' });
      await client.invalidateQueries();
      Toast.show({ type: 'success', text1: 'All data deleted' });
    },
  });
}
