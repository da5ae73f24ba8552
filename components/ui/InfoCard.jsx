import { View } from 'react-native';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';

/** A card that explains one thing. */
export function InfoCard({ icon, title, text }) {
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row items-center justify-between gap-3">
          <AppText role="heading" aria-level={2} variant="label" className="shrink">
            {title}
          </AppText>
          <Icon name={icon} />
        </View>
        <AppText variant="small" tone="muted">
          {text}
        </AppText>
      </View>
    </Card>
  );
}
