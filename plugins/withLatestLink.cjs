const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KEEP_LATEST_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const DROP_OLD_LINK = `    val fromRecents = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and fromRecents) != 0) intent.data = null`;

const insert = (src, newSrc, tag, anchor) =>
  CodeGenerator.mergeContents({ src, newSrc, tag, anchor, offset: 1, comment: '  //' }).contents;

/**
 * Has `Linking.getInitialURL` see a notification's link once. An activity that is restored, or opened
 * from Recents, is given its first intent again, so that link is dropped. If it was restored for a
 * new tap, the new link arrives before JavaScript is listening, so that one is kept.
 */
module.exports = function withLatestLink(config) {
  return withMainActivity(config, (mod) => {
    const { modResults } = mod;
    const kept = insert(
      modResults.contents,
      KEEP_LATEST_INTENT,
      'latest-link',
      /^class MainActivity\b.*\{/,
    );
    modResults.contents = insert(
      kept,
      DROP_OLD_LINK,
      'old-link',
      /fun onCreate\(savedInstanceState\b/,
    );
    return mod;
  });
};
