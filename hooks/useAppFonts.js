import Feather from '@expo/vector-icons/Feather';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_500Medium } from '@expo-google-fonts/jost/500Medium';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { Jost_700Bold } from '@expo-google-fonts/jost/700Bold';
import { useFonts } from 'expo-font';

/** True once the bundled fonts have loaded, or failed to: the system font is better than no app. */
export function useAppFonts() {
  const [loaded, error] = useFonts({
    Jost_400Regular,
    Jost_500Medium,
    Jost_600SemiBold,
    Jost_700Bold,
    ...Feather.font,
  });
  return loaded || Boolean(error);
}
