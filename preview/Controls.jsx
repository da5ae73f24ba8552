import { addDays, startOfDay } from 'date-fns';
import { clock } from '../services/platform/current';
import { phone } from './phone.js';
import { PhoneSwitch } from './PhoneSwitch.jsx';

const SAMPLE_LABELS = {
  absent: 'Load a sample month',
  loading: 'Loading the sample…',
  present: 'Sample month loaded',
};

async function skipToMidnight() {
  const now = clock.now();
  await clock.advance(startOfDay(addDays(now, 1)) - now);
  phone.returnToApp();
}

export function Controls({ sample }) {
  return (
    <section>
      <h3>System</h3>
      <PhoneSwitch name="accessibility" onChanged={phone.returnToApp} />
      <PhoneSwitch name="stalled" onChanged={phone.returnToApp} />
      <PhoneSwitch name="notifications" onChanged={phone.returnToApp} />
      <button disabled={sample.state !== 'absent'} onClick={sample.load}>
        {SAMPLE_LABELS[sample.state]}
      </button>
      <p>Invented, and mixed with your own. “Delete all data” in Settings removes both.</p>
      <button onClick={skipToMidnight}>Skip to midnight</button>
      <p>Moves the app’s clock until you reload.</p>
    </section>
  );
}
