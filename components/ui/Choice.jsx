import { Pressable, View } from 'react-native';
import { AppText } from './AppText.jsx';

/** One of a few options, side by side. `options` maps each value to its label. */
export function Choice({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap overflow-hidden rounded bg-wash"
    >
      {Object.entries(options).map(([option, text]) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`min-h-12 grow items-center justify-center rounded px-3 active:opacity-60 ${option === value ? 'bg-fill' : ''}`}
        >
          <AppText variant="smallLabel" tone={option === value ? 'onHome' : 'ink'}>
            {text}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
