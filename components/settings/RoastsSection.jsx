import { useSaveSettings } from '../../hooks/useSaveSettings.js';
import { useSettings } from '../../hooks/useSettings.js';
import { Section } from '../ui/Section.jsx';
import { ChoiceRow } from './ChoiceRow.jsx';
import { NotificationRow } from './NotificationRow.jsx';

const WHILE_OFF = { disabled: true, detail: 'Choose mild or savage roasts first.' };

export function RoastsSection() {
  const { roastLevel } = useSettings();
  const { mutate: save } = useSaveSettings();
  return (
    <Section title="Roasts">
      <ChoiceRow
        title="Intensity"
        options={{ off: 'Off', mild: 'Mild', savage: 'Savage' }}
        value={roastLevel}
        onChange={(level) => save({ roastLevel: level })}
      />
      <NotificationRow
        id="roast"
        also={{ liveRoastsOffered: true }}
        {...(roastLevel === 'off' && WHILE_OFF)}
      />
    </Section>
  );
}
