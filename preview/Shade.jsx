import { useEffect, useState } from 'react';
import { notifier } from '../services/platform/current';

/** The notifications now showing. A click opens one and dismisses it, as a tap would. */
export function Shade({ onOpen }) {
  const [showing, setShowing] = useState(() => notifier.showing());
  useEffect(() => notifier.subscribe(() => setShowing(notifier.showing())), []);

  return (
    <section aria-label="Notifications" aria-live="polite">
      <h3>Notifications</h3>
      {showing.length === 0 && <p>None. Turn on the midnight summary, then skip to midnight.</p>}
      {showing.map(({ id, title, body, link }) => (
        <button
          key={id}
          className="notification"
          onClick={() => {
            notifier.cancel(id);
            onOpen(link);
          }}
        >
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </section>
  );
}
