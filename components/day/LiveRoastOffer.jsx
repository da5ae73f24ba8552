import { View } from 'react-native';
import { useRoast } from '../../hooks/useRoast.js';
import { useSaveSettings } from '../../hooks/useSaveSettings.js';
import { useSettings } from '../../hooks/useSettings.js';
import { AppText } from '../ui/AppText.jsx';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { NotificationsNote } from '../settings/NotificationsNote.jsx';

/** Asked once, and only after the user has seen what a roast is. */
export function LiveRoastOffer() {
  const roast = useRoast();
  const { liveRoastsOffered, notificationsRefused } = useSettings();
  const save = useSaveSettings();
  const answer = (liveRoasts) => save.mutate({ liveRoasts, liveRoastsOffered: true });

  if (save.variables?.liveRoasts && notificationsRefused) return <NotificationsNote />;
  if (liveRoastsOffered || !roast) return null;
  return (
    <Card>
      <View>
        <AppText variant="label">Want these while you scroll?</AppText>
        <AppText variant="small" tone="muted">
          One notification when it gets bad, at most every 15 minutes.
        </AppText>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button kind="quiet" label="No thanks" onPress={() => answer(false)} />
        <Button label="Roast me" onPress={() => answer(true)} />
      </View>
    </Card>
  );
}
