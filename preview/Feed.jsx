import { useRef } from 'react';
import { recorder } from '../services/platform/current';
import { FEED } from './apps.js';

const POSTS = Array.from({ length: 200 }, (_, index) => index + 1);

/** Reports its movement in pixels, as an Android list does. */
export function Feed() {
  const position = useRef(0);

  function report({ currentTarget }) {
    const next = Math.round(currentTarget.scrollTop);
    const deltaY = next - position.current;
    position.current = next;
    recorder.record({ type: 'scroll', packageName: FEED.packageName, deltaX: 0, deltaY });
  }

  return (
    <section>
      <h3>
        <img src={FEED.icon} alt="" /> {FEED.label}
      </h3>
      <ol className="feed" aria-label="Feed" tabIndex={0} onScroll={report}>
        {POSTS.map((post) => (
          <li key={post} style={{ '--hue': post * 47 }}>
            Post {post}. Keep scrolling.
          </li>
        ))}
      </ol>
    </section>
  );
}
