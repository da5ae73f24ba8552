import { useEffect, useState } from 'react';

/** True from `ms` after the component mounts. */
export function useHasWaited(ms) {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasWaited;
}
