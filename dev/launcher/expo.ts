import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Without these, Expo contacts its servers, prompts on the terminal and probes the local network.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

type Workspace = 'app' | 'dev';

export function spawnExpo(
  workspace: Workspace,
  args: string[],
  environment: Record<string, string>,
  stdio: SpawnOptions['stdio'],
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: new URL(`../../${workspace}`, import.meta.url),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_NO_TYPESCRIPT_SETUP: '1', ...environment },
    stdio,
  });
}

/** Runs an Expo command to its end and returns its standard output. */
export async function runExpo(
  workspace: Workspace,
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const expo = spawnExpo(workspace, args, environment, ['ignore', 'pipe', 'pipe']);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    expo.stdout && text(expo.stdout),
    expo.stderr && text(expo.stderr),
    once(expo, 'exit'),
  ]);
  if (exitCode !== 0)
    throw new Error(`expo ${args.join(' ')} exited with ${exitCode}:\n${stdout}${stderr}`);
  return stdout ?? '';
}
