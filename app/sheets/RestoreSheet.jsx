import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { Sheet } from '../../components/layout/Sheet.jsx';
import { AppText } from '../../components/ui/AppText.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { ConfirmButton } from '../../components/ui/ConfirmButton.jsx';
import { useRestore } from '../../hooks/useBackup.js';
import { useCloseSheet } from '../../hooks/useCloseSheet.js';
import { useFormats } from '../../hooks/useFormats.js';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { formatDate } from '../../utils/dates.js';
import { countLabel } from '../../utils/labels.js';

function describe({ dates, distanceMm, patch }, formats) {
  const range = [...new Set([dates[0], dates.at(-1)])];
  const days =
    dates.length === 0
      ? 'This phone already has every day in the file.'
      : `It adds ${countLabel(dates.length, 'day')} (${range.map((date) => formatDate(date, 'd MMM yyyy')).join(' to ')}) and ${formats.distance(distanceMm)}. Days that this phone tracked itself stay as they are.`;
  const changesSettings = Object.keys(patch).length > 0;
  return changesSettings ? `${days} Your settings become those in the file.` : days;
}

export function RestoreSheet() {
  const { plan, restoring } = useRestore();
  const formats = useFormats();
  const style = usePageStyle();
  const close = useCloseSheet();
  const changesAnything = plan.dates.length + Object.keys(plan.patch).length > 0;
  return (
    <Sheet label="Restore">
      <BottomSheetScrollView>
        <View className="gap-2" style={style}>
          <AppText role="heading" variant="title">
            {changesAnything ? 'Restore this file?' : 'Nothing to restore'}
          </AppText>
          <AppText tone="muted" className="pb-4">
            {describe(plan, formats)}
          </AppText>
          {changesAnything && (
            <ConfirmButton
              label={restoring.isPending ? 'Restoring…' : 'Restore'}
              disabled={restoring.isPending}
              onPress={() => restoring.mutate(undefined, { onSuccess: close })}
            />
          )}
          {!restoring.isPending && (
            <Button kind="quiet" label={changesAnything ? 'Cancel' : 'Done'} onPress={close} />
          )}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}
