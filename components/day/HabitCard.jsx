import { View } from 'react-native';
import { AppText } from '../ui/AppText.jsx';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';

export function HabitCard({ title, note, icon, figure, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <AppText variant="label">{title}</AppText>
          {figure}
          {Boolean(note) && (
            <AppText variant="small" tone="muted">
              {note}
            </AppText>
          )}
        </View>
        <Icon name={icon} size={40} />
      </View>
      {children}
    </Card>
  );
}
