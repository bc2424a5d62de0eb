import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import legalText from '../lib/settings/legalText.json';
import packageLock from '../package-lock.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory: string;

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readManifest() {
  return readProjectFile('android/app/src/main/AndroidManifest.xml');
}

function readInfoPlist() {
  return readProjectFile('ios/Steadyleaf/Info.plist');
}

/** Applies the rule of Gradle's manifest merger to the app's manifest and those of its npm packages. */
function listMergedPermissions() {
  const libraryManifests = Object.keys(packageLock.packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const elements =
    [readManifest(), ...libraryManifests].join().match(/<uses-permission[^>]+>/g) ?? [];
  const getName = (element: string) =>
    element.match(/android:name="(?:android\.permission\.)?([^"]+)"/)?.[1];
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

/** Returns the manifest's activity and activity-alias elements that have a filter for `action`. */
function listActivitiesHandling(action: string) {
  const elements = readManifest().match(/<activity[^]*?<\/activity(-alias)?>/g) ?? [];
  return elements.filter((element) => element.includes(`<action android:name="${action}"/>`));
}

async function listPrivacyNoticeTexts() {
  const resourceDirectory = 'android/app/src/main/res';
  const strings = await AndroidConfig.Resources.readResourcesXMLAsync({
    path: path.join(projectDirectory, resourceDirectory, 'values/strings.xml'),
  });
  const textsByName = AndroidConfig.Resources.getResourceItemsAsObject(
    strings.resources.string ?? [],
  );
  const layout = readProjectFile(`${resourceDirectory}/layout/privacy_notice.xml`);
  return layout.match(/(?<=@string\/)\w+/g)?.map((name) => textsByName?.[name]);
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'steadyleaf-prebuild-'));
  for (const name of ['app.config.js', 'package.json', 'assets', 'plugins', 'lib/settings']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('AndroidManifest.xml', () => {
  it('requests exactly the permissions that the app uses', () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_STEPS',
    ]);
  });

  it('excludes health data from backups', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it("raises AsyncStorage's size limit", () => {
    expect(readProjectFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=200',
    );
  });

  it("sets Health Connect's minimum SDK version", () => {
    expect(readProjectFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });
});

describe("Health Connect's privacy-policy link", () => {
  it.each([
    ['androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE', 'android:name'],
    ['android.intent.action.VIEW_PERMISSION_USAGE', 'android:targetActivity'],
  ])('sends %s to the privacy notice alone', (action, attribute) => {
    expect(listActivitiesHandling(action)).toEqual([
      expect.stringContaining(`${attribute}=".PrivacyNoticeActivity"`),
    ]);
  });

  it('has an activity that draws the layout of the notice', () => {
    expect(
      readProjectFile('android/app/src/main/java/app/steadyleaf/PrivacyNoticeActivity.kt'),
    ).toContain('setContentView(R.layout.privacy_notice)');
  });

  it("shows the text of the app's own notice", async () => {
    expect(await listPrivacyNoticeTexts()).toEqual([
      'Steadyleaf privacy notice',
      ...legalText.privacy.flatMap(({ title, text }) => [title, text]),
    ]);
  });
});

describe('Info.plist', () => {
  it('describes exactly the permissions that the app uses', () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('permits the background task that syncs steps', () => {
    expect(readInfoPlist()).toContain(
      '<string>com.expo.modules.backgroundtask.processing</string>',
    );
  });

  it('declares only the background modes of that task', () => {
    const modes = readInfoPlist().match(
      /<key>UIBackgroundModes<\/key>\s*<array>([^]*?)<\/array>/,
    )?.[1];

    expect(modes?.match(/(?<=<string>)\w+/g)).toEqual(['fetch', 'processing']);
  });
});
