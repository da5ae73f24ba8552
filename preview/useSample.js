import { useEffect, useState } from 'react';
import { phone } from './phone.js';
import { holdsSample, loadSampleMonth } from './sampleMonth.js';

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
    phone.set({ service: 'running' });
    await loadSampleMonth();
    setIsPresent(await holdsSample());
    setIsLoading(false);
    phone.returnToApp();
  }

  return { state: isLoading ? 'loading' : isPresent ? 'present' : 'absent', load };
}
