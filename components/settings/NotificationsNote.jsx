import { useOpenNotificationSettings } from '../../hooks/useSystemSettings.js';
import { Notice } from '../ui/Notice.jsx';

export function NotificationsNote() {
  const open = useOpenNotificationSettings();
  return (
    <Notice
      title="Notifications are blocked"
      text="Allow them in system settings, then try again."
      onPress={() => open.mutate()}
    />
  );
}
