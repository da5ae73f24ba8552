import { AppRow } from '../../components/apps/AppRow.jsx';
import { DistanceCard } from '../../components/charts/DistanceCard.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { Loaded } from '../../components/ui/Loaded.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { Section } from '../../components/ui/Section.jsx';
import { LateWindowSection } from '../../components/settings/LateWindowSection.jsx';
import { useFormats } from '../../hooks/useFormats.js';
import { useNights } from '../../hooks/useNights.js';
import { useShownDate } from '../../hooks/useShownDate.js';
import { useStatus } from '../../hooks/useStatus.js';
import { nightLabel, shortDate, spanLabel } from '../../utils/labels.js';

const NIGHTS = 14;
const TOP_APPS = 5;

export function LateNightScreen() {
  const { night } = useStatus();
  const formats = useFormats();
  const end = useShownDate(night);
  const query = useNights(end, NIGHTS);

  return (
    <Page>
      <Loaded query={query}>
        {({ nights, apps }) =>
          apps.length === 0 ? (
            <>
              <EmptyState icon="moon" text={`No late-night scrolling in these ${NIGHTS} nights.`} />
              <LateWindowSection />
            </>
          ) : (
            <>
              <DistanceCard
                title={spanLabel(`${NIGHTS} nights`, end, night)}
                note={`Scrolled late on ${nights.filter((row) => row.lateNightMm > 0).length} of them`}
                chartLabel="late-night distance per night"
                days={nights}
                field="lateNightMm"
              />
              <LateWindowSection />
              <Section title="Top apps at night">
                {apps.slice(0, TOP_APPS).map((app) => (
                  <AppRow key={app.packageName} app={app} date={end === night ? undefined : end} />
                ))}
              </Section>
              <Section title="Night by night">
                {[...nights].reverse().map(({ date, lateNightMm }) => (
                  <Row
                    key={date}
                    title={nightLabel(date)}
                    detail={shortDate(date)}
                    value={formats.distance(lateNightMm)}
                  />
                ))}
              </Section>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
