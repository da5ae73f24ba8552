import { Page } from '../../components/layout/Page.jsx';
import { DataSection } from '../../components/settings/DataSection.jsx';
import { DisplaySection } from '../../components/settings/DisplaySection.jsx';
import { LateWindowSection } from '../../components/settings/LateWindowSection.jsx';
import { NotificationsSection } from '../../components/settings/NotificationsSection.jsx';
import { TrackingSection } from '../../components/settings/TrackingSection.jsx';

export function SettingsScreen() {
  return (
    <Page>
      <TrackingSection />
      <DisplaySection />
      <NotificationsSection />
      <LateWindowSection />
      <DataSection />
    </Page>
  );
}
