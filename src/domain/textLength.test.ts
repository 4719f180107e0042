import { parseImportFile } from './import';
import { truncateText } from './names';

const LONGEST_NAME = '🎲'.repeat(30);

test('truncation counts an emoji as one character', () => {
  expect(truncateText(`${LONGEST_NAME}🎲`, 30)).toBe(LONGEST_NAME);
});

test('an import keeps a name of 30 emoji whole', () => {
  const { matches } = parseImportFile(`Date,${LONGEST_NAME},Ben\n2026-05-01,1,2`);
  expect(matches[0].participants[0].playerNames).toEqual([LONGEST_NAME]);
});
