import { View } from 'react-native';
import { AppText } from './AppText.jsx';
import { Figure } from './Figure.jsx';

/** The head of a card: what is counted, the figure, and a line about it. */
export function CardHeadline({ title, quantities, note }) {
  return (
    <View accessible>
      <AppText variant="smallLabel" tone="muted">
        {title}
      </AppText>
      <Figure quantities={quantities} />
      {Boolean(note) && (
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      )}
    </View>
  );
}
