import { useEffect, useState } from 'react';
import { holdsSample, loadSampleMonth } from './sampleMonth.js';
import { systemState } from './systemState.js';

const CHECK_MS = 2000;

/** `state` is 'absent', 'loading' or 'present'. Deleting all data makes it absent again. */
export function useSample() {
  const [isLoading, setIsLoading] = useState(false);
  const [isPresent, setIsPresent] = useState(false);

  useEffect(() => {
    const check = () => holdsSample().then(setIsPresent);
    check();
    const timer = isPresent && setInterval(check, CHECK_MS);
    return () => clearInterval(timer);
  }, [isPresent]);

  async function load() {
    setIsLoading(true);
    systemState.set({ service: 'running', isScreenOn: true });
    await loadSampleMonth();
    setIsPresent(await holdsSample());
    setIsLoading(false);
    systemState.returnToApp();
  }

  return { state: isLoading ? 'loading' : isPresent ? 'present' : 'absent', load };
}
