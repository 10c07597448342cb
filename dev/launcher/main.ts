import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { toLocalDay } from '@carryfolio/contract/calendarDay';
import { exitWithError } from '@carryfolio/server/exitWithError';
import { createLogger } from '@carryfolio/server/logger';
import { startServer } from '@carryfolio/server/startServer';
import { DEMO_PASSWORD, DEMO_USERS, pushDemoData } from '../demo/demoData';
import { createDesktopClient } from '../desktop/desktopClient';
import { issueInstallationKey } from '../desktop/installationKey';
import { spawnExpo } from './expo';
import { DEV_DATABASE_URL, ensureDatabaseExists } from './postgres';

const LOOPBACK = '127.0.0.1';
const isForPhone = process.argv.includes('--phone');

/** Returns `preferredPort`, or any free port if it is taken. */
async function findFreePort(preferredPort: number): Promise<number> {
  const probe = createServer();
  await once(probe.listen(preferredPort, 'localhost'), 'listening').catch(() =>
    once(probe.listen(0, 'localhost'), 'listening'),
  );
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('--phone requires a network interface with an IPv4 address.');
  return lanInterface.address;
}

async function waitForApp(appUrl: string, expo: ChildProcess): Promise<void> {
  while (!(await fetch(appUrl).catch(() => null))?.ok) {
    if (expo.exitCode !== null || expo.killed) throw new Error('Expo stopped before it was ready.');
    await sleep(250);
  }
}

function printInstructions(appUrl: string, serverUrl: string, phoneUrl: string): void {
  console.log(`\nCarryfolio is running. Press Ctrl+C to stop.\n`);
  console.log(`  App     ${appUrl}   (the first load takes a moment to bundle)`);
  if (isForPhone) console.log(`  Phone   ${phoneUrl}   (open it in Expo Go)`);
  console.log(`  Server  ${serverUrl}\n\n  User ID  Password`);
  for (const { userId, description } of DEMO_USERS)
    console.log(`  ${userId.padEnd(8)} ${DEMO_PASSWORD}   ${description}`);
}

async function runDevEnvironment(): Promise<void> {
  await ensureDatabaseExists(DEV_DATABASE_URL);
  const host = isForPhone ? findLanAddress() : LOOPBACK;
  const appPort = await findFreePort(8081);
  const appUrl = `http://localhost:${appPort}`;
  const server = await startServer(
    {
      databaseUrl: DEV_DATABASE_URL,
      // A constant, so that a sign-in survives a restart.
      tokenSecret: 'carryfolio-development-token-secret',
      host,
      port: await findFreePort(8787),
      corsOrigins: [appUrl, `http://${LOOPBACK}:${appPort}`],
      trustedProxyCount: 0,
    },
    createLogger().child({}, { level: 'warn' }),
  );
  const serverUrl = `http://${host}:${server.port}`;
  const installationKey = await issueInstallationKey(DEV_DATABASE_URL, 'Demo desktop');
  await pushDemoData(createDesktopClient(serverUrl, installationKey), toLocalDay(new Date()));

  const expo = spawnExpo(
    'dev',
    ['start', isForPhone ? '--lan' : '--localhost', '--port', String(appPort)],
    { EXPO_PUBLIC_SERVER_URL: serverUrl },
    ['ignore', 'inherit', 'inherit'],
  );
  const expoExit = once(expo, 'exit');
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => expo.kill());
  await waitForApp(appUrl, expo);
  printInstructions(appUrl, serverUrl, `exp://${host}:${appPort}`);

  const [exitCode] = await expoExit;
  await server.stop();
  if (!expo.killed) process.exitCode = exitCode;
}

runDevEnvironment().catch(exitWithError);
