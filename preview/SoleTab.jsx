import { useEffect, useState } from 'react';

/** Only one tab can open the database, so any other waits until that one is closed. */
export function SoleTab({ children }) {
  const [hasTurn, setHasTurn] = useState(false);
  useEffect(() => {
    navigator.locks.request('database', () => new Promise(() => setHasTurn(true)));
  }, []);

  if (hasTurn) return children;
  return <p className="waiting">The app is open in another tab. Close that one to use it here.</p>;
}
