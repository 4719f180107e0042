import type { FirebaseOptions } from 'firebase/app';

function requireVariable(name: string, value: unknown): string {
  if (typeof value !== 'string' || value === '') {
    throw new Error(`Environment variable ${name} is not set; see .env.example`);
  }
  return value;
}

// Expo inlines a variable only where `process.env.NAME` is written out in full.
export function readFirebaseConfig(): FirebaseOptions {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
