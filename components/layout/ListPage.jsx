import { FlatList, View } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { RowSlot } from '../ui/RowSlot.jsx';
import { StatusBanner } from './StatusBanner.jsx';

/** A page that ends in a list of any length. Its children stand above the list. */
export function ListPage({ rows, keyField, renderRow, footer, children }) {
  const style = usePageStyle();
  return (
    <View className="flex-1 bg-page">
      <StatusBanner ground="bg-page" />
      <FlatList
        data={rows}
        keyExtractor={(row) => row[keyField]}
        renderItem={({ item, index }) => (
          <RowSlot index={index} count={rows.length}>
            {renderRow(item)}
          </RowSlot>
        )}
        contentContainerStyle={style}
        ListHeaderComponent={<View className="gap-4 pb-4">{children}</View>}
        ListFooterComponent={footer ? <View className="pt-2">{footer}</View> : null}
      />
    </View>
  );
}
