import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { FIGURES } from './useFigures.js';
import { useOnReturn } from './useOnReturn.js';
import { useResume } from './useResume.js';
import { settingsQuery } from './useSettings.js';
import { statusQuery, TICK_MS } from './useStatus.js';

const followFocus = (state) => focusManager.setFocused(state !== 'background');

/**
 * Keeps every screen current while the app is in front. A tick that finds nothing new returns an
 * equal status, so nothing is read or rendered again.
 */
export function useLiveData() {
  const client = useQueryClient();
  const resume = useResume();
  const ticks = useQuery({ ...statusQuery, refetchInterval: TICK_MS });
  const settings = useQuery(settingsQuery);
  const status = ticks.data;

  useEffect(() => {
    client.invalidateQueries({ queryKey: FIGURES });
  }, [client, status]);

  useEffect(() => {
    resume();
    // The focus outlives an Activity, and the next one becomes active before this can listen.
    followFocus(AppState.currentState);
    const subscription = AppState.addEventListener('change', followFocus);
    return () => subscription.remove();
  }, [resume]);

  useOnReturn(resume);

  return {
    isReady: Boolean(status && settings.data),
    isError: ticks.isError || settings.isError,
    retry: resume,
  };
}
