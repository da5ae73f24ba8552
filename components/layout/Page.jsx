import { ScrollView, View } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { StatusBanner } from './StatusBanner.jsx';

export function Page({ onHome = false, children }) {
  const style = usePageStyle();
  return (
    <View className={`flex-1 ${onHome ? 'bg-home' : 'bg-page'}`}>
      <StatusBanner ground={onHome ? 'bg-arc' : 'bg-page'} />
      <ScrollView tabIndex={0}>
        <View className="gap-4" style={style}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
