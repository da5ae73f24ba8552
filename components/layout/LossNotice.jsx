import { useDismissLoss } from '../../hooks/useDismissLoss.js';
import { useFormats } from '../../hooks/useFormats.js';
import { Notice } from '../ui/Notice.jsx';

/** What each table holds that a screen shows, and that cannot be rebuilt from another. */
const CONTENTS = {
  dayStat: 'typing, wake and outage times',
  dailyAppTotal: 'figures for single apps',
  app: 'names of apps',
};

/** @param {{ loss: import('../../storage/loss.js').Loss }} props */
export function LossNotice({ loss: { lostTables, lostMm } }) {
  const formats = useFormats();
  const dismiss = useDismissLoss();
  const kinds = (lostTables ?? []).map((table) => CONTENTS[table]).filter(Boolean);
  const text = lostMm
    ? `Up to ${formats.distance(lostMm)} of it is gone. If you saved a file, restore it in Settings.`
    : kinds.length > 0
      ? `Your daily distances were rescued. Lost, for some or all days: ${kinds.join('; ')}.`
      : 'It has been rescued, with every total intact.';
  return (
    <Notice
      title={lostTables ? 'Your history was damaged' : 'Your history went missing'}
      text={`${text} Tap to dismiss.`}
      icon="x"
      onPress={() => dismiss.mutate()}
    />
  );
}
