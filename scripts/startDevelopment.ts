import { spawn, type ChildProcess } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import qrCode from 'qrcode-terminal';
import { getPorts } from '../dev/ports';
import { TEST_CREDENTIALS } from '../dev/project';
import { seedTestAccount } from '../dev/seedTestAccount';
import { prepareEmulators } from './emulators';

const DATA_DIRECTORY = 'dev/emulator-data';
// Expo Go on an iPhone opens a project only from a signed-in Expo CLI, which needs the network.
const { online: isOnline } = parseArgs({ options: { online: { type: 'boolean' } } }).values;

const children: ChildProcess[] = [];
let isStopping = false;

// The emulators export their data on the first SIGINT and abort that export on a second one.
function stopChildren(): void {
  if (isStopping) return;
  isStopping = true;
  for (const child of children) child.kill('SIGINT');
}

/** Resolves once the process prints `readyText`. If the process exits, the others are stopped. */
function startChild(
  command: string,
  commandArguments: string[],
  env: NodeJS.ProcessEnv,
  readyText: string,
): Promise<void> {
  // Detached, so that Ctrl-C reaches the child only through stopChildren.
  const child = spawn(command, commandArguments, {
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  children.push(child);
  child.stdout.pipe(process.stdout);
  child.on('exit', () => {
    if (!isStopping) process.exitCode = 1;
    stopChildren();
  });
  return new Promise((resolve) => {
    child.stdout.on('data', (chunk: Buffer) => {
      if (chunk.includes(readyText)) resolve();
    });
  });
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1'
  );
}

function printInstructions(port: number): void {
  const phoneUrl = `exp://${getLanAddress()}:${port}`;
  console.log('\nTallycup is running. Ctrl-C stops it and keeps the data.\n');
  qrCode.generate(phoneUrl, { small: true });
  console.log(`Phone:           ${phoneUrl}`);
  console.log('                 Needs Expo Go for SDK 57: https://expo.dev/go');
  if (!isOnline)
    console.log(
      '                 An iPhone also needs `npx expo login` and `npm run dev -- --online`',
    );
  console.log(`Browser preview: http://localhost:${port}`);
  console.log(`Test account:    ${TEST_CREDENTIALS.email} / ${TEST_CREDENTIALS.password}\n`);
}

async function startDevelopment(): Promise<void> {
  const { expo: port } = getPorts();
  // All interfaces, so that a phone on the local network reaches the emulators.
  const { cliArguments, env } = await prepareEmulators(
    '0.0.0.0',
    Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0),
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);

  // The CLI finds the emulators to export through one file per project in the temporary directory.
  // A test run at the same time would replace that file.
  const temporaryDirectory = join(tmpdir(), `tallycup-dev-${port}`);
  mkdirSync(temporaryDirectory, { recursive: true });

  await Promise.all([
    startChild(
      'firebase',
      ['emulators:start', ...cliArguments, `--import=${DATA_DIRECTORY}`, '--export-on-exit'],
      { ...env, TMPDIR: temporaryDirectory },
      'All emulators ready',
    ),
    startChild(
      'expo',
      ['start', 'dev', '--go', `--port=${port}`],
      { ...env, EXPO_OFFLINE: isOnline ? '0' : '1' },
      'Waiting on',
    ),
  ]);
  await seedTestAccount();
  printInstructions(port);
}

startDevelopment().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
  stopChildren();
});
