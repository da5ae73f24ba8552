import { View } from 'react-native';
import { AppText } from '../ui/AppText.jsx';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';

const PROMISES = [
  {
    icon: 'activity',
    title: 'What is recorded',
    text: 'Through Accessibility, even with this app closed: how far you scroll, when you type, in which app, and when the screen turns on, off or unlocks.',
  },
  {
    icon: 'eye-off',
    title: 'Nothing is read or blocked',
    text: 'Not your screen, and not what you type. It never taps, covers or stops another app.',
  },
  {
    icon: 'smartphone',
    title: 'It stays on this phone',
    text: 'No account and no internet.',
  },
];

/** What is and is not collected. It stands before every request for the permission. */
export function Disclosure() {
  return (
    <Card>
      {PROMISES.map(({ icon, title, text }) => (
        <View key={title} accessible className="flex-row gap-3">
          <Icon name={icon} />
          <View className="flex-1">
            <AppText variant="label">{title}</AppText>
            <AppText variant="small" tone="muted">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
