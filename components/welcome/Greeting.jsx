import { Image, View } from 'react-native';
import logo from '../../assets/icon-foreground.png';
import { AppText } from '../ui/AppText.jsx';
import { Arc } from '../layout/Arc.jsx';

export function Greeting() {
  return (
    <Arc>
      <Image source={logo} aria-hidden style={{ width: 140, height: 140, margin: -32 }} />
      <View className="gap-1">
        <AppText role="heading" variant="figure" tone="onHome" className="text-center">
          How far do you scroll?
        </AppText>
        <AppText tone="onHomeSoft" className="text-center">
          Screen time as a distance, with a roast to help you put the phone down.
        </AppText>
      </View>
    </Arc>
  );
}
