import { useMutation, useQuery } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';
import { tracker } from '../services/sharedTracker.js';
import {
  calibratedMmPerPx,
  CARD_EDGE_MM,
  withCalibration,
  withoutCalibration,
} from '../tracking/measure/calibration.js';
import { describeScreen } from '../tracking/measure/screen.js';
import { useSaveSettings } from './useSaveSettings.js';
import { useSettings } from './useSettings.js';

/** The display in use, which a folding phone changes with its window. */
export function useDisplay() {
  const { width, height } = useWindowDimensions();
  return useQuery({ queryKey: ['display', width, height], queryFn: () => tracker.display() });
}

/** `cardDp` is how wide a card is now taken to be. `change` takes a new width, or null to reset. */
export function useCalibration(display) {
  const { calibrations } = useSettings();
  const { mutateAsync: save } = useSaveSettings({ showsOwnError: true });
  const change = useMutation({
    meta: { showsOwnError: true },
    mutationFn: async (barDp) =>
      save({
        calibrations:
          barDp === null
            ? withoutCalibration(calibrations, display)
            : withCalibration(calibrations, display, barDp * display.pxPerDp),
      }),
  });
  const cardDpWith = (known) =>
    CARD_EDGE_MM / describeScreen(display, known).mmPerPxX / display.pxPerDp;
  return {
    isCalibrated: calibratedMmPerPx(calibrations, display) !== undefined,
    cardDp: cardDpWith(calibrations),
    reportedCardDp: cardDpWith([]),
    change,
  };
}
