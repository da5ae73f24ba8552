import { View } from 'react-native';
import { useSaveSettings } from '../../hooks/useSaveSettings.js';
import { useSettings } from '../../hooks/useSettings.js';
import { LIVE_ROAST_GAP_MINUTES } from '../../tracking/roasts/live.js';
import { NotificationsNote } from '../settings/NotificationsNote.jsx';
import { AppText } from '../ui/AppText.jsx';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';

/** Asked once, and only after the user has seen what a roast is. */
export function LiveRoastOffer({ hasSeenRoast }) {
  const { liveRoastsOffered, blockedNotifications } = useSettings();
  const save = useSaveSettings();
  const answer = (liveRoasts) => save.mutate({ liveRoasts, liveRoastsOffered: true });

  if (save.variables?.liveRoasts && blockedNotifications.includes('roast'))
    return <NotificationsNote />;
  if (liveRoastsOffered || !hasSeenRoast) return null;
  return (
    <Card>
      <View>
        <AppText variant="label">Want these while you scroll?</AppText>
        <AppText variant="small" tone="muted">
          {`One notification when it gets bad, at most every ${LIVE_ROAST_GAP_MINUTES} minutes.`}
        </AppText>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button kind="quiet" label="No thanks" onPress={() => answer(false)} />
        <Button label="Roast me" onPress={() => answer(true)} />
      </View>
    </Card>
  );
}
