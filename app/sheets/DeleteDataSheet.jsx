import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { Sheet } from '../../components/layout/Sheet.jsx';
import { AppText } from '../../components/ui/AppText.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { ConfirmButton } from '../../components/ui/ConfirmButton.jsx';
import { useCloseSheet } from '../../hooks/useCloseSheet.js';
import { useDeleteAllData } from '../../hooks/useDeleteAllData.js';
import { usePageStyle } from '../../hooks/usePageStyle.js';

export function DeleteDataSheet() {
  const deletion = useDeleteAllData();
  const style = usePageStyle();
  const close = useCloseSheet();
  return (
    <Sheet label="Delete all data" ground="danger">
      <BottomSheetScrollView>
        <View className="gap-2" style={style}>
          <AppText role="heading" variant="title" tone="onHome">
            Delete all data?
          </AppText>
          <AppText tone="onDanger" className="pb-4">
            Every day, every app and your all-time total go for good. Your settings stay, and so
            does tracking.
          </AppText>
          <ConfirmButton
            kind="dangerPrimary"
            label={deletion.isPending ? 'Deleting…' : 'Delete everything'}
            disabled={deletion.isPending}
            onPress={() => deletion.mutate(undefined, { onSuccess: close })}
          />
          {!deletion.isPending && (
            <Button kind="dangerQuiet" label="Keep my data" onPress={close} />
          )}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}
