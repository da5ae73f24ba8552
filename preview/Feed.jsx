import { useRef } from 'react';
import { recorder } from '../services/platform/current';

const POSTS = Array.from({ length: 200 }, (_, index) => index + 1);

/** Reports its movement as an Android view does: as deltas, or with `byPosition` as positions. */
export function Feed({ app, byPosition = false }) {
  const position = useRef(0);

  function report({ currentTarget: { scrollTop, scrollHeight, clientHeight } }) {
    const scrollY = Math.round(scrollTop);
    const fields = byPosition
      ? { className: 'android.view.View', scrollY, maxScrollY: scrollHeight - clientHeight }
      : { deltaX: 0, deltaY: scrollY - position.current };
    position.current = scrollY;
    recorder.record({ type: 'scroll', packageName: app.packageName, ...fields });
  }

  return (
    <section>
      <h3>
        <img src={app.icon} alt="" /> {app.label}
      </h3>
      <ol className="feed" aria-label={app.label} tabIndex={0} onScroll={report}>
        {POSTS.map((post) => (
          <li key={post} style={{ '--hue': post * 47 + (byPosition ? 180 : 0) }}>
            Post {post}. Keep scrolling.
          </li>
        ))}
      </ol>
    </section>
  );
}
