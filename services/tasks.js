import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import { tracker } from './sharedTracker.js';

/** Android stores this name with the task. */
const PERIODIC_TASK = 'upkeep';
const PERIOD_MINUTES = 6 * 60;

// The recorder starts this for summaries, live roasts and a growing journal.
AppRegistry.registerHeadlessTask('ScrollObserverTask', () => tracker.runInBackground);

// Android runs this only while there is a network, so nothing depends on it.
defineTask(PERIODIC_TASK, async () => {
  await tracker.runInBackground();
  return BackgroundTaskResult.Success;
});
registerTaskAsync(PERIODIC_TASK, { minimumInterval: PERIOD_MINUTES }).catch(console.warn);
