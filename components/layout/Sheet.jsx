import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseSheet } from '../../hooks/useCloseSheet.js';
import { useMotion } from '../../hooks/useMotion.js';
import { usePalette } from '../../hooks/usePalette.js';

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  );
}

function Background({ style }) {
  return <View style={style} />;
}

/** A bottom sheet that is a route of its own, so that Android's back button closes it. */
export function Sheet({ label, ground = 'card', children, ...sheet }) {
  const close = useCloseSheet();
  const palette = usePalette();
  const motion = useMotion();
  const { top } = useSafeAreaInsets();
  return (
    <View role="dialog" aria-modal aria-label={label} className="flex-1">
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        overrideReduceMotion={motion.mode}
        topInset={top}
        onClose={close}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        backgroundStyle={{
          backgroundColor: palette[ground],
          borderTopLeftRadius: 16,
          borderTopRightRadius: 16,
        }}
        handleComponent={SheetHandle}
        {...sheet}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

function SheetHandle() {
  return <View className="my-3 h-1 w-10 self-center rounded bg-grip" />;
}
