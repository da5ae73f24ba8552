import { View } from 'react-native';
import { AppRow } from '../apps/AppRow.jsx';
import { AppText } from '../ui/AppText.jsx';

export function HomeApps({ title, apps, date, children }) {
  if (apps.length === 0) return null;
  return (
    <View className="gap-2">
      <AppText role="heading" aria-level={2} variant="title" tone="onHome" className="py-1">
        {title}
      </AppText>
      {apps.map((app) => (
        <View key={app.packageName} className="rounded bg-arc">
          <AppRow app={app} date={date} onHome />
        </View>
      ))}
      {children}
    </View>
  );
}
