import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process.env`. Only the original changes the time zone of `Date`.
const processEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Applies until the end of the test file. */
export function setTimeZone(timeZone) {
  processEnv.TZ = timeZone;
}

afterAll(() => setTimeZone(originalTimeZone));
