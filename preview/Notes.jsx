import { recorder } from '../services/platform/current';
import { NOTES } from './apps.js';

export function Notes() {
  return (
    <section>
      <h3>
        <img src={NOTES.icon} alt="" /> {NOTES.label}
      </h3>
      <textarea
        aria-label="Notes"
        placeholder="Type here. Only the time is recorded."
        rows={2}
        onChange={() => recorder.record({ type: 'text', packageName: NOTES.packageName })}
      />
    </section>
  );
}
