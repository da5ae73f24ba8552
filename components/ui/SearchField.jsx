import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';
import { fonts } from '../../theme/fonts.js';
import { Icon } from './Icon.jsx';
import { SheetInput } from './SheetInput';

export function SearchField({ label, onChange }) {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-2 rounded bg-wash pl-3">
      <Icon name="search" size={20} tone="muted" />
      <SheetInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChange}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 48,
          paddingHorizontal: 4,
          fontFamily: fonts.body,
          fontSize: 18,
          color: palette.ink,
        }}
      />
    </View>
  );
}
