import { View } from 'react-native';
import { Arc } from '../layout/Arc.jsx';
import { AppText } from '../ui/AppText.jsx';

const HELP = {
  off: {
    title: 'Not tracking yet',
    steps: [
      'In Accessibility, open Scroll Distance under downloaded or installed apps, and switch it on.',
      'If the switch is greyed out, tap it once. Then open Settings, Apps, Scroll Distance, and choose “Allow restricted settings” in the ⋮ menu.',
      'Come back and try again.',
    ],
  },
  stalled: {
    title: 'On, but not running',
    steps: [
      'In Accessibility, switch Scroll Distance off and on again.',
      'If it keeps stopping, open Settings, Apps, Scroll Distance, and set its battery use to unrestricted.',
    ],
  },
};

export function PermissionHelp({ service }) {
  const { title, steps } = HELP[service];
  return (
    <>
      <Arc>
        <View aria-live="polite">
          <AppText role="heading" variant="figure" tone="onHome" className="text-center">
            {title}
          </AppText>
        </View>
      </Arc>
      <View className="gap-2 rounded bg-notice p-4">
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row gap-2">
            <AppText variant="smallLabel" tone="onNotice">
              {`${index + 1}.`}
            </AppText>
            <AppText variant="small" tone="onNotice" className="flex-1">
              {step}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}
