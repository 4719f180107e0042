export interface Ports {
  expo: number;
  auth: number;
  firestore: number;
  firestoreWebsocket: number;
  functions: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
}

/** Tests use this offset, so that they can run beside `npm run dev`. */
export const TEST_PORT_OFFSET = 10;

// Expo inlines EXPO_PUBLIC_ variables, so the bundle and the scripts agree on the ports.
export function getPorts(offset = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0)): Ports {
  return {
    expo: 8081 + offset,
    auth: 9099 + offset,
    firestore: 8080 + offset,
    firestoreWebsocket: 9152 + offset,
    functions: 5001 + offset,
    hub: 4400 + offset,
    logging: 4503 + offset,
    eventarc: 9299 + offset,
    tasks: 9499 + offset,
  };
}
