import { useSaveSettings } from '../../hooks/useSaveSettings.js';
import { useSettings } from '../../hooks/useSettings.js';
import { NotificationsNote } from './NotificationsNote.jsx';
import { Section } from '../ui/Section.jsx';
import { SwitchRow } from './SwitchRow.jsx';
import { TimeRow } from './TimeRow';

export function NotificationsSection() {
  const settings = useSettings();
  const { mutate: save } = useSaveSettings();
  const roastsAreOff = settings.roastLevel === 'off';
  return (
    <Section title="Notifications">
      {settings.notificationsRefused && <NotificationsNote />}
      <SwitchRow
        title="Roast me while I scroll"
        detail={
          roastsAreOff ? 'Choose mild or savage roasts first.' : 'At most one every 15 minutes.'
        }
        value={settings.liveRoasts && !roastsAreOff}
        disabled={roastsAreOff}
        onChange={(liveRoasts) => save({ liveRoasts, liveRoastsOffered: true })}
      />
      <SwitchRow
        title="Midnight summary"
        detail="The day’s total and top app, without a sound."
        value={settings.midnightSummary}
        onChange={(midnightSummary) => save({ midnightSummary })}
      />
      <SwitchRow
        title="Morning report"
        detail="Yesterday’s total, late night and first hour."
        value={settings.morningReport}
        onChange={(morningReport) => save({ morningReport })}
      />
      <TimeRow
        title="Report time"
        value={settings.morningTime}
        onChange={(morningTime) => save({ morningTime })}
      />
    </Section>
  );
}
