import { useNavigation } from '@react-navigation/native';
import { useSaveSettings } from '../../hooks/useSaveSettings.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSkippedLines } from '../../hooks/useSkippedLines.js';
import { countLabel } from '../../utils/labels.js';
import { Icon } from '../ui/Icon.jsx';
import { Row } from '../ui/Row.jsx';
import { Section } from '../ui/Section.jsx';
import { SwitchRow } from './SwitchRow.jsx';

export function DataSection() {
  const navigation = useNavigation();
  const settings = useSettings();
  const skipped = useSkippedLines();
  const { mutate: save } = useSaveSettings();
  return (
    <Section title="Your data">
      <SwitchRow
        title="Allow internet"
        detail="Unused. Nothing is sent, whether this is on or off."
        value={settings.internetAllowed}
        onChange={(internetAllowed) => save({ internetAllowed })}
      />
      {skipped > 0 && (
        <Row
          title={`${countLabel(skipped, 'damaged record')} skipped`}
          detail="Everything else was counted."
        />
      )}
      <Row
        title="Delete all data"
        tone="error"
        trailing={<Icon name="trash-2" size={20} tone="error" />}
        onPress={() => navigation.navigate('DeleteData')}
      />
    </Section>
  );
}
