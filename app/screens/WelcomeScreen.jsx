import { useEffect, useEffectEvent, useRef } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../assets/icon-foreground.png';
import { AppText } from '../../components/AppText.jsx';
import { Arc } from '../../components/Arc.jsx';
import { Button } from '../../components/Button.jsx';
import { Disclosure } from '../../components/welcome/Disclosure.jsx';
import { PermissionHelp } from '../../components/welcome/PermissionHelp.jsx';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { usePermissionRequest } from '../../hooks/usePermissionRequest.js';
import { useSaveSettings } from '../../hooks/useSaveSettings.js';
import { useStatus } from '../../hooks/useStatus.js';

export function WelcomeScreen({ navigation }) {
  const { service } = useStatus();
  const { request, hasReturned } = usePermissionRequest();
  const { mutate: save } = useSaveSettings();
  const { top } = useSafeAreaInsets();
  const style = usePageStyle();
  const page = useRef(null);
  const needsHelp = service === 'stalled' || (service === 'off' && hasReturned);

  function goToToday() {
    save({ welcomed: true });
    navigation.popTo('Tabs', { screen: 'Today' });
  }

  const onRunning = useEffectEvent(goToToday);
  useEffect(() => {
    if (service === 'running') onRunning();
  }, [service]);

  useEffect(() => {
    if (needsHelp) page.current.scrollTo({ y: 0, animated: false });
  }, [needsHelp]);

  return (
    <View className="flex-1 bg-home">
      <View className="bg-arc" style={{ height: top }} />
      <ScrollView ref={page} contentContainerClassName="grow">
        <View className="grow gap-4" style={style}>
          <Arc>
            <Image source={logo} aria-hidden style={{ width: 140, height: 140, margin: -32 }} />
            <AppText role="heading" variant="figure" tone="onHome" className="text-center">
              How far do you scroll?
            </AppText>
          </Arc>
          {needsHelp && <PermissionHelp service={service} />}
          <Disclosure />
          <View className="grow justify-end gap-1">
            <Button
              kind="homePrimary"
              label={hasReturned ? 'Try again' : 'Grant Accessibility'}
              onPress={request}
            />
            <Button
              kind="homeQuiet"
              label="Not now"
              onPress={() => (navigation.canGoBack() ? navigation.goBack() : goToToday())}
            />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
