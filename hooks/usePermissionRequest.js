import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useOnReturn } from './useOnReturn.js';
import { statusQuery } from './useStatus.js';
import { useOpenAccessibilitySettings } from './useSystemSettings.js';

/** Sends the user to Accessibility settings. `hasReturned` waits for a fresh status. */
export function usePermissionRequest() {
  const client = useQueryClient();
  const open = useOpenAccessibilitySettings();
  const [hasReturned, setHasReturned] = useState(false);

  useOnReturn(async () => {
    if (!open.isSuccess) return;
    await client.refetchQueries({ queryKey: statusQuery.queryKey });
    setHasReturned(true);
  });

  return { request: () => open.mutate(), hasReturned };
}
