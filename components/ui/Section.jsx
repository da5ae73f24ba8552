import { Children } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText.jsx';
import { RowSlot } from './RowSlot.jsx';

/** A heading over a card of rows. */
export function Section({ title, children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      <AppText
        role="heading"
        aria-level={2}
        variant="smallLabel"
        tone="muted"
        className="pb-2 pt-1"
      >
        {title}
      </AppText>
      {rows.map((row, index) => (
        <RowSlot key={row.key} index={index} count={rows.length}>
          {row}
        </RowSlot>
      ))}
    </View>
  );
}
