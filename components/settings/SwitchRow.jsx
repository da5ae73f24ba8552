import { Pressable, Switch, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';
import { AppText } from '../ui/AppText.jsx';

/** The label widens the switch's touch target. Screen readers and keyboards use the switch. */
export function SwitchRow({ title, detail, value, disabled = false, onChange }) {
  const { accent, grip, link, onHome } = usePalette();
  return (
    <View className="flex-row items-center pr-4">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        className="min-h-14 flex-1 justify-center px-4 py-3 active:opacity-60"
      >
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      </Pressable>
      <Switch
        accessibilityLabel={title}
        trackColor={{ false: grip, true: accent }}
        thumbColor={value ? link : onHome}
        activeThumbColor={link}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </View>
  );
}
