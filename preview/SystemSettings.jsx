import { PhoneSwitch } from './PhoneSwitch.jsx';

const showModal = (dialog) => dialog?.showModal();

/** What the app opens instead of Android's settings. `page` names the switch to show. */
export function SystemSettings({ page, onClose }) {
  return (
    <dialog ref={showModal} aria-label="System settings" onClose={onClose}>
      <form method="dialog">
        <h2>System settings</h2>
        <p>On a phone, this is Android’s own screen.</p>
        <PhoneSwitch name={page} />
        <button>Back to the app</button>
      </form>
    </dialog>
  );
}
