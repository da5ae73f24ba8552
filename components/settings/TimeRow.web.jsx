import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText.jsx';

/** The browser's time field. It saves on leaving it, since a half-typed time is valid too. */
export function TimeRow({ title, value, onChange }) {
  const [draft, setDraft] = useState(null);
  const save = () => {
    if (draft && draft !== value) onChange(draft);
    setDraft(null);
  };
  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-1">
      <AppText variant="label">{title}</AppText>
      <input
        type="time"
        aria-label={title}
        value={draft ?? value}
        onChange={(event) => setDraft(event.target.value)}
        onBlur={save}
        onKeyDown={(event) => event.key === 'Enter' && save()}
        className="min-h-12 max-w-full bg-card font-body text-body text-ink [color-scheme:light_dark]"
      />
    </View>
  );
}
