import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_PASSWORD, DEMO_USERS } from '@carryfolio/dev/demo/demoData';
import { runExpo } from '@carryfolio/dev/launcher/expo';
import { beforeAll, describe, expect, test } from 'vitest';

const ENVIRONMENT = {
  // Differs on each run, so that an address from Metro's cache fails the test.
  EXPO_PUBLIC_SERVER_URL: `https://release-${Date.now()}.example`,
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.invalid/1',
};
const EXPORT_DIRECTORY = 'app/dist';

test.each(['', 'http://release-check.example'])(
  'a build with server URL "%s" fails',
  async (serverUrl) => {
    await expect(runExpo('app', ['export'], { EXPO_PUBLIC_SERVER_URL: serverUrl })).rejects.toThrow(
      'requires EXPO_PUBLIC_SERVER_URL to be an HTTPS URL',
    );
  },
);

describe('the exported bundles', () => {
  beforeAll(async () => {
    // The Hermes compiler is published for x64 only on Linux.
    const bytecodeFlags =
      process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    await runExpo(
      'app',
      ['export', '--source-maps', '--dump-assetmap', ...bytecodeFlags],
      ENVIRONMENT,
    );
  }, 1_200_000);

  describe.each(['android', 'ios'])('%s', (platform) => {
    function readOutput(isSourceMap) {
      const directory = join(EXPORT_DIRECTORY, '_expo/static/js', platform);
      const fileName = readdirSync(directory).find((name) => name.endsWith('.map') === isSourceMap);
      return readFileSync(join(directory, fileName));
    }
    const listSources = () => JSON.parse(readOutput(true)).sources;

    test('holds code from no workspace but app and contract', () => {
      const workspaces = listSources().flatMap(
        (source) => /^\/?(app|contract|server|dev|test|bench)\//.exec(source)?.[1] ?? [],
      );
      expect(new Set(workspaces)).toEqual(new Set(['app', 'contract']));
    });

    test('holds no server library', () => {
      expect(
        listSources().filter((source) =>
          /node_modules\/(hono|drizzle-orm|pg|libphonenumber-js)\//.test(source),
        ),
      ).toEqual([]);
    });

    test('holds no test login', () => {
      const secrets = [DEMO_PASSWORD, ...DEMO_USERS.map((user) => user.displayName)];
      expect(secrets.filter((secret) => readOutput(false).includes(secret))).toEqual([]);
    });

    test.each(Object.entries(ENVIRONMENT))('holds %s', (_name, value) => {
      expect(readOutput(false).includes(value)).toBe(true);
    });

    test('holds no date-fns locale', () => {
      expect(listSources().filter((source) => source.includes('date-fns/locale'))).toEqual([]);
    });
  });

  test('hold only the fonts that the app uses', () => {
    const assets = Object.values(JSON.parse(readFileSync(join(EXPORT_DIRECTORY, 'assetmap.json'))));
    expect(
      assets
        .filter(({ type }) => type === 'ttf')
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Inter_400Regular', 'Inter_600SemiBold', 'Inter_800ExtraBold', 'Ionicons']);
  });
});

describe('the resolved native configuration', async () => {
  const config = JSON.parse(
    await runExpo('app', ['config', '--type', 'introspect', '--json'], ENVIRONMENT),
  );
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;

  test('requests only network access on Android', () => {
    const requested = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(requested.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
  });

  test('requests no permission on iOS', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  test('turns Android backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('allows no cleartext traffic', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('builds SQLite with SQLCipher', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.sqlite.useSQLCipher',
      value: 'true',
    });
    expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  });
});
