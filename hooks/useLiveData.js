import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { tracker } from '../services/sharedTracker.js';
import { FIGURES } from './useFigures.js';
import { useOnReturn } from './useOnReturn.js';
import { settingsQuery } from './useSettings.js';
import { statusQuery } from './useStatus.js';

const TICK_MS = 5000;

async function resume(client) {
  await tracker.resume();
  await client.invalidateQueries();
}

/**
 * Keeps every screen current while the app is in front. A tick that finds nothing new returns an
 * equal status, so nothing is read or rendered again.
 */
export function useLiveData() {
  const client = useQueryClient();
  const ticks = useQuery({ ...statusQuery, refetchInterval: TICK_MS });
  const settings = useQuery(settingsQuery);
  const status = ticks.data;

  useEffect(() => {
    client.invalidateQueries({ queryKey: FIGURES });
  }, [client, status]);

  useEffect(() => {
    resume(client);
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [client]);

  useOnReturn(() => resume(client));

  return {
    isReady: Boolean(status && settings.data),
    isError: ticks.isError || settings.isError,
    retry: () => resume(client),
  };
}
