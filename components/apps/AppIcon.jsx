import { Image, View } from 'react-native';
import { useAppIcon } from '../../hooks/useAppIcon.js';
import { AppText } from '../ui/AppText.jsx';

/** An app that has been uninstalled has no icon, so its initial stands in. */
export function AppIcon({ app }) {
  const uri = useAppIcon(app.packageName);
  const [initial] = app.appLabel.toUpperCase();
  return (
    <View aria-hidden className="h-10 w-10">
      {uri ? (
        <Image source={{ uri }} className="flex-1" />
      ) : (
        <View className="flex-1 items-center justify-center overflow-hidden rounded-full bg-wash">
          <AppText variant="label" maxFontSizeMultiplier={1.2}>
            {initial}
          </AppText>
        </View>
      )}
    </View>
  );
}
