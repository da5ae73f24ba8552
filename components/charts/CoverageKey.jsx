import { View } from 'react-native';
import { COVERAGE_LABELS } from '../../utils/labels.js';
import { AppText } from '../ui/AppText.jsx';

const SWATCHES = { partial: 'bg-partial', none: 'border border-partial bg-notice' };

/** Explains the bars of those `days` that were not fully tracked. */
export function CoverageKey({ days }) {
  const shown = Object.keys(SWATCHES).filter((coverage) =>
    days.some((day) => day.coverage === coverage && !day.isBlank),
  );
  if (shown.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-end gap-x-4 pt-1">
      {shown.map((coverage) => (
        <View key={coverage} className="flex-row items-center gap-1.5">
          <View className={`h-3 w-3 ${SWATCHES[coverage]}`} />
          <AppText variant="caption" tone="muted">
            {COVERAGE_LABELS[coverage]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
