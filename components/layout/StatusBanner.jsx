import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStatus } from '../../hooks/useStatus.js';
import { Notice } from '../ui/Notice.jsx';

const NOTICES = {
  off: {
    title: 'Tracking is off',
    text: 'Tap to grant Accessibility.',
    screen: 'Welcome',
  },
  stalled: {
    title: 'Tracking is on but not running',
    text: 'Android stopped it. Switch it off and on again.',
    screen: 'Welcome',
  },
  paused: {
    title: 'Recording paused',
    text: 'There was no room for new records. Free up some storage and it carries on.',
  },
  saving: {
    title: 'New scrolling is not being saved',
    text: 'It is kept and retried. Check that your phone has free storage.',
  },
  'damaged-database': {
    title: 'Your history will not open',
    text: 'The file is kept as it is. To start afresh, delete all data in Settings.',
  },
  'newer-database': {
    title: 'Your history is from a newer version',
    text: 'It is kept as it is. Update the app to read it.',
  },
};

/** Whatever stands in the way of recording. It heads every screen. */
export function StatusBanner() {
  const navigation = useNavigation();
  const { service, paused, problem } = useStatus();
  const notices = [problem, service, paused && 'paused'].map((key) => NOTICES[key]).filter(Boolean);
  if (notices.length === 0) return null;

  return (
    <View className="z-10 gap-2">
      {notices.map(({ title, text, screen }) => (
        <Notice
          key={title}
          title={title}
          text={text}
          onPress={screen && (() => navigation.navigate(screen))}
        />
      ))}
    </View>
  );
}
