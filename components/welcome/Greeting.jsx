import { Image, View } from 'react-native';
import logo from '../../assets/icon-foreground.png';
import { sampleLine } from '../../tracking/roasts/lines.js';
import { Arc } from '../layout/Arc.jsx';
import { AppText } from '../ui/AppText.jsx';

export function Greeting() {
  return (
    <Arc>
      <Image source={logo} aria-hidden style={{ width: 104, height: 104, margin: -26 }} />
      <View className="gap-1">
        <AppText role="heading" variant="figure" tone="onHome" className="text-center">
          How far do you scroll?
        </AppText>
        <AppText tone="onHomeSoft" className="text-center">
          Screen time as a distance, with roasts:
        </AppText>
        <AppText variant="label" tone="onHome" className="text-center">
          {`“${sampleLine()}”`}
        </AppText>
      </View>
    </Arc>
  );
}
