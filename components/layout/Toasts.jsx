import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { AppText } from '../ui/AppText.jsx';

function toast(ground, tone) {
  return function Message({ isVisible, text1, text2 }) {
    return (
      <View aria-live="polite" className="w-full px-4">
        {isVisible && (
          <View accessible role="alert" className={`rounded px-4 py-3 ${ground}`}>
            <AppText variant="label" tone={tone}>
              {text1}
            </AppText>
            {Boolean(text2) && (
              <AppText variant="small" tone={tone}>
                {text2}
              </AppText>
            )}
          </View>
        )}
      </View>
    );
  };
}

const config = { success: toast('bg-ink', 'card'), error: toast('bg-danger', 'onHome') };
const ABOVE_TAB_BAR = 80;

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_TAB_BAR}
      visibilityTime={5000}
    />
  );
}
