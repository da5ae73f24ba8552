import { useSaveSettings } from '../../hooks/useSaveSettings.js';
import { useSettings } from '../../hooks/useSettings.js';
import { Section } from '../ui/Section.jsx';
import { ChoiceRow } from './ChoiceRow.jsx';

export function DisplaySection() {
  const settings = useSettings();
  const { mutate: save } = useSaveSettings();
  return (
    <Section title="Display">
      <ChoiceRow
        title="Units"
        options={{ metric: 'Metric', imperial: 'Imperial' }}
        value={settings.units}
        onChange={(units) => save({ units })}
      />
    </Section>
  );
}
