import { Page } from '../../components/layout/Page.jsx';
import { InfoCard } from '../../components/ui/InfoCard.jsx';

export function MeasuringScreen() {
  return (
    <Page>
      <InfoCard
        icon="move"
        title="How far the content moved"
        text="Not how far your thumb did. A fling counts until it stops, and so does scrolling that an app does by itself. Pixels become distance through your screen’s real density."
      />
      <InfoCard
        icon="target"
        title="Some figures are estimated"
        text="Most apps report how many pixels they moved. Some only say which row is showing, or just that something scrolled. An app whose figure mostly comes that way is marked “estimated”."
      />
      <InfoCard
        icon="slash"
        title="Some apps report nothing"
        text="YouTube, games and maps do not tell Android how far they scroll, so they cannot be measured. Nothing is made up for them, or for the time that tracking was off."
      />
      <InfoCard
        icon="clock"
        title="Time is counted in stretches"
        text="Scrolling time runs until you pause for 10 seconds, and typing time until you pause for 3. Only the moments are kept, never the words."
      />
    </Page>
  );
}
