// Runs the shell command in argv[2] while empty emulators listen on loopback.
import { spawnSync } from 'node:child_process';
import { TEST_PORT_OFFSET } from '../dev/ports';
import { prepareEmulators } from './emulators';
import { exitWithMessage } from './prerequisites';

async function runWithEmulators(command: string): Promise<void> {
  const portOffset = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0) + TEST_PORT_OFFSET;
  const { cliArguments, env } = await prepareEmulators('127.0.0.1', portOffset);
  const { status } = spawnSync(
    'firebase',
    ['emulators:exec', ...cliArguments, '--log-verbosity=SILENT', command],
    { env, stdio: 'inherit' },
  );
  process.exitCode = status ?? 1;
}

void runWithEmulators(process.argv[2] ?? exitWithMessage('Usage: runWithEmulators.ts <command>'));
