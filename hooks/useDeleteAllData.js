import { useMutation, useQueryClient } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';
import { tracker } from '../services/sharedTracker.js';

const DONE = { text1: 'All data deleted' };
const NEARLY_DONE = {
  text1: 'Your history was deleted',
  text2: 'Tidying up after it failed, and is being tried again.',
};

export function useDeleteAllData() {
  const client = useQueryClient();
  return useMutation({
    meta: { failure: 'Your data was not deleted' },
    mutationFn: () => tracker.deleteAllData(),
    async onSuccess(isFinished) {
      client.removeQueries({ type: 'inactive' });
      await client.invalidateQueries();
      Toast.show({ type: 'success', ...(isFinished ? DONE : NEARLY_DONE) });
    },
  });
}
