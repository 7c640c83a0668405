import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getPackagePath } from './assets/locations';

/** Expo's command line then contacts no service and downloads no debugger. */
const OFFLINE_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Rejects unless Expo exits with code 0 or is interrupted. */
export async function runExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const expo = spawn(process.execPath, [getPackagePath('expo', 'bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
  const stopExpo = (): void => void expo.kill();
  process.once('SIGTERM', stopExpo);
  await once(expo, 'exit');
  process.off('SIGTERM', stopExpo);
  if (expo.exitCode) throw new Error(`expo ${expoArguments.join(' ')} exited with code ${expo.exitCode}`);
}
