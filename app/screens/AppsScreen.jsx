import { AppRow } from '../../components/apps/AppRow.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { Choice } from '../../components/ui/Choice.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { ListPage } from '../../components/layout/ListPage.jsx';
import { Loaded } from '../../components/ui/Loaded.jsx';
import { CardHeadline } from '../../components/ui/CardHeadline.jsx';
import { useApps } from '../../hooks/useApps.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useStatus } from '../../hooks/useStatus.js';
import { shiftDate } from '../../utils/dates.js';
import { countLabel } from '../../utils/labels.js';
import { totalOf } from '../../utils/totals.js';

const LABELS = { today: 'Today', yesterday: 'Yesterday', week: 'Last 7 days' };
const PERIODS = {
  today: { from: 0, to: 0, empty: 'No scrolling yet today. Scroll somewhere and come back.' },
  yesterday: { from: -1, to: -1, empty: 'No scrolling was recorded yesterday.' },
  week: { from: -6, to: 0, empty: 'No scrolling was recorded in the last 7 days.' },
};

export function AppsScreen({ navigation, route }) {
  const { today } = useStatus();
  const formats = useFormats();
  const period = Object.hasOwn(PERIODS, route.params?.period) ? route.params.period : 'today';
  const { from, to, empty } = PERIODS[period];
  const query = useApps(shiftDate(today, from), shiftDate(today, to));

  return (
    <ListPage
      rows={query.isSuccess ? query.data : []}
      keyField="packageName"
      renderRow={(app) => <AppRow app={app} />}
    >
      <Choice
        label="Period"
        options={LABELS}
        value={period}
        onChange={(chosen) => navigation.setParams({ period: chosen })}
      />
      <Loaded query={query}>
        {(apps) =>
          apps.length === 0 ? (
            <EmptyState icon="grid" text={empty} />
          ) : (
            <Card>
              <CardHeadline
                title={`Across ${countLabel(apps.length, 'app')}`}
                quantities={formats.distanceQuantities(totalOf(apps, 'distanceMm'))}
              />
            </Card>
          )
        }
      </Loaded>
    </ListPage>
  );
}
