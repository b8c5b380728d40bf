import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';
import { Platform } from 'react-native';

/** The native projects' files as the config plugins would write them. It needs no mobile SDK. */
function introspect() {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: dirname(require.resolve('./package.json')),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com',
      },
    },
  );
  return JSON.parse(json.toString())._internal.modResults[Platform.OS];
}

let native;
beforeAll(() => {
  native = introspect();
});

if (Platform.OS === 'android') {
  test('Android may ask whether WhatsApp is installed, and still sees browsers', () => {
    const intents = native.manifest.manifest.queries.flatMap((query) => query.intent);
    expect(intents.map((intent) => intent.data[0].$['android:scheme'])).toEqual(['https', 'whatsapp']);
  });

  test('Android asks only for the network and the vibrator', () => {
    const kept = native.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(kept.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('Android makes no backups', () => {
    expect(native.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('AsyncStorage has room beyond its default', () => {
    expect(native.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });
} else {
  test('iOS may ask whether WhatsApp is installed', () => {
    expect(native.infoPlist.LSApplicationQueriesSchemes).toContain('whatsapp');
  });

  test('iOS can return from Google sign-in', () => {
    const schemes = native.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toContain('com.googleusercontent.apps.12-ab');
  });

  test('iOS asks for no permission', () => {
    expect(Object.keys(native.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });
}
