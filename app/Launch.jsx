import { View } from 'react-native';
import { LoadFailure } from '../components/ui/LoadFailure.jsx';
import { Loading } from '../components/ui/Loading.jsx';
import { useAppFonts } from '../hooks/useAppFonts.js';
import { useLiveData } from '../hooks/useLiveData.js';

/** Holds the screens back, on the splash screen's green, until fonts, settings and status are in. */
export function Launch({ children }) {
  const hasFonts = useAppFonts();
  const { isReady, isError, retry } = useLiveData();
  return (
    <View className="flex-1 justify-center bg-home">
      {hasFonts && isReady ? (
        children
      ) : isError ? (
        <LoadFailure onRetry={retry} onHome />
      ) : (
        <Loading />
      )}
    </View>
  );
}
