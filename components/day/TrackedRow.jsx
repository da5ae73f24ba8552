import { COVERAGE_LABELS, joinLabels } from '../../utils/labels.js';
import { Row } from '../ui/Row.jsx';

/** A row of figures that says how much of its time was tracked. With none, it has no figures. */
export function TrackedRow({ coverage, caption, value, detail, ...row }) {
  if (coverage === 'none') {
    return <Row {...row} tone="muted" value={COVERAGE_LABELS.none} detail={caption} />;
  }
  return (
    <Row {...row} value={value} detail={joinLabels(caption, detail, COVERAGE_LABELS[coverage])} />
  );
}
