import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

import { LAUNCHER_URLS } from '../src/services/voice/launcherService';

const URL_ENTRIES = Object.entries(LAUNCHER_URLS).map(([id, url]) => `"${id}" to "${url}"`);

const IMPORTS = `import android.content.Intent
import android.net.Uri
import android.os.PersistableBundle`;

const ON_CREATE_STATEMENTS = `    // A restored activity receives its first intent again, and that link has been opened already.
    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    intent = if (savedInstanceState != null || isFromRecents) Intent(Intent.ACTION_MAIN) else convertToLink(intent)`;

const METHODS = `  // React Native drops an intent that arrives before JavaScript listens, but reads the initial URL from this one.
  override fun onNewIntent(intent: Intent) {
    val linkIntent = convertToLink(intent)
    setIntent(linkIntent)
    super.onNewIntent(linkIntent)
  }

  private fun convertToLink(intent: Intent): Intent {
    val url = when (intent.action) {
      // expo-quick-actions itself reports a launch shortcut only for the first activity of a process.
      "expo.modules.quickactions.SHORTCUT" -> getShortcutUrl(intent)
      // The privacy policy link in Health Connect, before and from Android 14.
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE" -> "mirador://settings/privacy"
      else -> null
    }
    return if (url == null) intent else Intent(Intent.ACTION_VIEW, Uri.parse(url))
  }

  @Suppress("DEPRECATION")
  private fun getShortcutUrl(intent: Intent): String? {
    val shortcut = intent.extras?.get("shortcut_data") as? PersistableBundle
    return mapOf(${URL_ENTRIES.join(', ')})[shortcut?.getString("id").orEmpty()]
  }
`;

const INSERTIONS = [
  { tag: 'mirador-launch-imports', anchor: /^import android\.os\.Build$/, offset: 0, newSrc: IMPORTS },
  {
    tag: 'mirador-launch-on-create',
    anchor: /super\.onCreate\(null\)/,
    offset: 0,
    newSrc: ON_CREATE_STATEMENTS,
  },
  { tag: 'mirador-launch-methods', anchor: /^class MainActivity/, offset: 1, newSrc: METHODS },
];

/**
 * Makes Android open each link and launcher shortcut once, also when it recreates the activity. A lifecycle
 * listener could not do it: the template passes null for `savedInstanceState`.
 */
const withLaunchIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const activity = modConfig.modResults;
    for (const insertion of INSERTIONS) {
      activity.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: activity.contents,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });

export default withLaunchIntents;
