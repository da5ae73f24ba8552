export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
