import { Page } from '../../components/layout/Page.jsx';
import { DataSection } from '../../components/settings/DataSection.jsx';
import { DisplaySection } from '../../components/settings/DisplaySection.jsx';
import { LateWindowSection } from '../../components/settings/LateWindowSection.jsx';
import { RoastsSection } from '../../components/settings/RoastsSection.jsx';
import { SummariesSection } from '../../components/settings/SummariesSection.jsx';
import { TrackingSection } from '../../components/settings/TrackingSection.jsx';

export function SettingsScreen() {
  return (
    <Page>
      <TrackingSection />
      <RoastsSection />
      <SummariesSection />
      <LateWindowSection />
      <DisplaySection />
      <DataSection />
    </Page>
  );
}
