import { useOpenNotificationSettings } from '../../hooks/useSystemSettings.js';
import { Notice } from '../ui/Notice.jsx';

export const BLOCKED = 'Notifications are blocked';

export function NotificationsNote({ text = 'Allow them in system settings, and this comes on.' }) {
  const open = useOpenNotificationSettings();
  return <Notice title={BLOCKED} text={text} onPress={() => open.mutate()} />;
}
