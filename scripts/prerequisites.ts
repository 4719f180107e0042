import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';

const MIN_FIREBASE_CLI_VERSION = 14;

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireFirebaseCli(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    exitWithMessage(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools',
    );
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    exitWithMessage('Java is not on PATH. The Firestore emulator needs a JDK; see the README.');
  }
  const version = spawnSync('firebase --version', { shell: true, encoding: 'utf8' }).stdout.trim();
  if (parseInt(version) < MIN_FIREBASE_CLI_VERSION) {
    exitWithMessage(
      `Firebase CLI ${version} is too old; version ${MIN_FIREBASE_CLI_VERSION} or newer is required.`,
    );
  }
}

export function requireChromium(): string {
  const candidates = [
    String(process.env.CHROMIUM_PATH ?? 'chromium'),
    'chromium-browser',
    'google-chrome',
  ];
  const path = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return (
    path ??
    exitWithMessage('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  );
}

function isPortFree(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port, '127.0.0.1'))) {
      exitWithMessage(
        `Port ${port} (${name}) is in use. Stop its process, or set EXPO_PUBLIC_PORT_OFFSET=100.`,
      );
    }
  }
}
