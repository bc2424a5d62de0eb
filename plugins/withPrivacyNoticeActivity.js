const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withDangerousMod,
  withStringsXml,
} = require('expo/config-plugins');

const { privacy } = require('../lib/settings/legalText.json');

const ACTIVITY_NAME = 'PrivacyNoticeActivity';
const ALIAS_NAME = 'ViewPermissionUsageActivity';
const THEME_NAME = 'Theme.PrivacyNotice';

/** One text view each. `appearance` names an AppCompat text appearance. */
const PARAGRAPHS = [
  { text: 'Steadyleaf privacy notice', appearance: 'Headline', marginDp: 0 },
  ...privacy.flatMap(({ title, text }) => [
    { text: title, appearance: 'Title', marginDp: 24 },
    { text, appearance: 'Subhead', marginDp: 4 },
  ]),
].map((paragraph, index) => ({ ...paragraph, resourceName: `privacy_notice_${index}` }));

/** @param {string} packageName */
function buildActivitySource(packageName) {
  return `package ${packageName}

import android.app.Activity
import android.os.Bundle

class ${ACTIVITY_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    setContentView(R.layout.privacy_notice)
  }
}
`;
}

function buildLayoutXml() {
  const textViews = PARAGRAPHS.map(
    ({ resourceName, appearance, marginDp }) => `
    <TextView
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:layout_marginTop="${marginDp}dp"
      android:accessibilityHeading="${appearance !== 'Subhead'}"
      android:textAppearance="@style/TextAppearance.AppCompat.${appearance}"
      android:text="@string/${resourceName}" />`,
  );
  return `<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:fitsSystemWindows="true">
  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:padding="24dp">${textViews.join('')}
  </LinearLayout>
</ScrollView>
`;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withSourceFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const packageName = modConfig.android.package;
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main');
      const contentsByPath = {
        [`java/${packageName.replaceAll('.', '/')}/${ACTIVITY_NAME}.kt`]:
          buildActivitySource(packageName),
        'res/layout/privacy_notice.xml': buildLayoutXml(),
      };
      for (const [relativePath, contents] of Object.entries(contentsByPath)) {
        const filePath = path.join(sourceDirectory, relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, contents);
      }
      return modConfig;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withStrings = (config) =>
  withStringsXml(config, (modConfig) => {
    // Without `formatted="false"`, a percent sign in the text would be read as a format specifier.
    const items = PARAGRAPHS.map(({ resourceName, text }) => ({
      $: { name: resourceName, formatted: 'false' },
      _: text,
    }));
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withTheme = (config) =>
  withAndroidStyles(config, (modConfig) => {
    const themeValues = {
      'android:statusBarColor': '@android:color/transparent',
      'android:windowLightStatusBar': '?attr/isLightTheme',
    };
    for (const [name, value] of Object.entries(themeValues)) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: { name: THEME_NAME, parent: 'Theme.AppCompat.DayNight.NoActionBar' },
        name,
        value,
      });
    }
    return modConfig;
  });

/** @param {string} name */
const createNameElements = (name) => [{ $: { 'android:name': name } }];

/** Prebuild also runs on an existing project, so an earlier element of the same name is replaced. */
function replaceElement(elements = [], newElement) {
  const name = newElement.$['android:name'];
  return [...elements.filter(({ $ }) => $['android:name'] !== name), newElement];
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withManifestEntries = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    // Android 13 and earlier send this action.
    application.activity = replaceElement(application.activity, {
      $: {
        'android:name': `.${ACTIVITY_NAME}`,
        'android:exported': 'true',
        'android:theme': `@style/${THEME_NAME}`,
      },
      'intent-filter': [
        { action: createNameElements('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') },
      ],
    });
    // Android 14 and later send this one.
    application['activity-alias'] = replaceElement(application['activity-alias'], {
      $: {
        'android:name': ALIAS_NAME,
        'android:exported': 'true',
        'android:targetActivity': `.${ACTIVITY_NAME}`,
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      },
      'intent-filter': [
        {
          action: createNameElements('android.intent.action.VIEW_PERMISSION_USAGE'),
          category: createNameElements('android.intent.category.HEALTH_PERMISSIONS'),
        },
      ],
    });
    return modConfig;
  });

/**
 * Shows the privacy notice when Health Connect's privacy-policy link is tapped, signed in or not.
 * It replaces react-native-health-connect's plugin, which sends both intents to MainActivity. That
 * activity is `singleTask`, so starting it would also close the permission prompt above it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withManifestEntries(withTheme(withStrings(withSourceFiles(config))));
