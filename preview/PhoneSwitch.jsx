import { useSyncExternalStore } from 'react';
import { systemState } from './systemState.js';

const SWITCHES = {
  accessibility: {
    label: 'Accessibility permission',
    isOn: ({ service }) => service !== 'off',
    change: (on) => ({ service: on ? 'running' : 'off' }),
  },
  stalled: {
    label: 'Stopped by the battery saver',
    isOn: ({ service }) => service === 'stalled',
    isDisabled: ({ service }) => service === 'off',
    change: (on) => ({ service: on ? 'stalled' : 'running' }),
  },
  screen: {
    label: 'Screen on and unlocked',
    isOn: ({ isScreenOn }) => isScreenOn,
    change: (isScreenOn) => ({ isScreenOn }),
  },
  notifications: {
    label: 'Notification permission',
    isOn: ({ notifications }) => notifications === 'granted',
    change: (on) => ({ notifications: on ? 'granted' : 'denied' }),
  },
};

export function PhoneSwitch({ name, onChanged }) {
  const state = useSyncExternalStore(systemState.subscribe, systemState.state);
  const { label, isOn, isDisabled, change } = SWITCHES[name];
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isOn(state)}
        disabled={isDisabled?.(state)}
        onChange={({ target }) => {
          systemState.set(change(target.checked));
          onChanged?.();
        }}
      />
    </label>
  );
}
