import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { getPorts } from '../dev/ports';
import { EMULATOR_PROJECT_ID } from '../dev/project';
import firebaseConfig from '../firebase.json';
import { requireFirebaseCli, requireFreePorts } from './prerequisites';

interface EmulatorLaunch {
  /** Arguments for `firebase emulators:start` or `firebase emulators:exec`. */
  cliArguments: string[];
  env: NodeJS.ProcessEnv;
}

/** Checks the prerequisites, bundles the functions and writes the config for `host` and the ports. */
export async function prepareEmulators(host: string, portOffset: number): Promise<EmulatorLaunch> {
  const ports = getPorts(portOffset);
  requireFirebaseCli();
  await requireFreePorts({ ...ports });
  execSync('npm run --silent build:functions', { stdio: 'inherit' });

  const loopback = '127.0.0.1';
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    functions: { host, port: ports.functions },
    hub: { host: loopback, port: ports.hub },
    logging: { host: loopback, port: ports.logging },
    eventarc: { host: loopback, port: ports.eventarc },
    tasks: { host: loopback, port: ports.tasks },
    ui: { enabled: false },
  };
  const configPath = `firebase.generated.${portOffset}.json`;
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));

  return {
    cliArguments: [
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      `--config=${configPath}`,
      '--non-interactive',
    ],
    env: {
      ...process.env,
      EXPO_PUBLIC_PORT_OFFSET: String(portOffset),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Google's libraries otherwise look for a cloud metadata server at start.
      METADATA_SERVER_DETECTION: 'none',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  };
}
