import fc from 'fast-check';
import { parseImportFile } from '.';
import { addFamilyYear } from '../../../dev/sample/familyYear';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import {
  BG_STATS_JSON,
  createBgStatsText,
  getErrorCode,
  MATCH_ROWS_CSV,
  PARTICIPANT_ROWS_CSV,
} from '../../../tests/support/importFiles';
import { exportHistory } from '../export/exportHistory';
import { getTemplate } from '../games/templates';
import { RECORD_SCHEMAS } from '../records/collections';
import { runTask } from '../task';
import { decodeText } from './decodeText';
import { createMatchRecord } from './importedRecord';
import { ImportError } from './importError';
import { planImport } from './importPlan';

function createExportText() {
  const builder = new RecordBuilder({ now: Date.UTC(2026, 0, 1) });
  addFamilyYear(builder);
  const matches = ['individual', 'teams'].map((mode) =>
    builder.records.matches.find((match) => match.mode === mode),
  );
  return runTask(exportHistory({ ...builder.records, matches }))[0];
}

const EXPORT_CSV = createExportText();

test.each([
  ['an empty file', '\uFEFF \n', 'empty'],
  ['a header alone', 'Date,Mia,Noé\n', 'noMatches'],
  ['an export without plays', createBgStatsText([]), 'noMatches'],
  ['truncated JSON', BG_STATS_JSON.slice(0, 300), 'invalidJson'],
  ['other JSON', '{"name":"tallycup"}', 'notBgStats'],
  ['a CSV cut inside a row', MATCH_ROWS_CSV.slice(0, -8), 'truncated'],
  ['a CSV cut inside a quoted cell', MATCH_ROWS_CSV.split('last')[0], 'truncated'],
  ['a truncated export', EXPORT_CSV.slice(0, -50), 'truncated'],
  ['a stray quotation mark', MATCH_ROWS_CSV.replace('31', '"31'), 'invalidQuotes'],
  ['a letter', 'Dear Mia,\nsee you on Friday.\n', 'noHeader'],
  ['a bank statement', 'Date,Payee,Amount,Balance\n2025-03-04,Shop,-4.50,120\n', 'noPlayerColumns'],
  [
    'a second table below the first',
    `${MATCH_ROWS_CSV}\nDate,Pia,Mia\n2025-06-01,3,4\n`,
    'multipleTables',
  ],
  [
    'a second table beside the first',
    'Date,Mia,Noé,,Date,Pia,Omar\n2025-03-04,1,2,,2025-06-01,3,4\n',
    'multipleTables',
  ],
  [
    'scores of seats without names',
    'Date,Home score,Away score\n2025-03-04,1,2\n',
    'noPlayerColumns',
  ],
  [
    'a million columns',
    `Date${',Mia'.repeat(1e6)}\n2025-03-04${',1'.repeat(1e6)}\n`,
    'tooManyColumns',
  ],
  ['a giant cell', `${MATCH_ROWS_CSV}2025-06-01,1,2,,${'x'.repeat(200_000)}\n`, 'rowTooLong'],
  [
    'a giant quoted cell',
    `${MATCH_ROWS_CSV}2025-06-01,1,2,,"${'x\n'.repeat(100_000)}"\n`,
    'rowTooLong',
  ],
  [
    'a stray quotation mark in a long file',
    `Date,Mia,Noé\n"${'2025-03-04,1,2\n'.repeat(10_000)}`,
    'invalidQuotes',
  ],
  ['deeply nested JSON', '['.repeat(3e6), 'tooManyValues'],
  ['millions of empty plays', `{"plays":[${'{},'.repeat(2e6)}{}]}`, 'tooManyValues'],
  ['an export without a column', EXPORT_CSV.replace('Seat', 'Chair'), 'missingExportColumn'],
  ['more than 30 MB', 'x'.repeat(30_000_001), 'tooLarge'],
  ['20,001 rows', `Date,Mia,Noé\n${'2025-03-04,1,2\n'.repeat(20_001)}`, 'tooManyMatches'],
  ['20,001 plays', createBgStatsText(Array(20_001).fill({})), 'tooManyMatches'],
])('rejects %s', (_name, text, expectedCode) => {
  expect(getErrorCode(text)).toBe(expectedCode);
});

test.each([
  ['Latin-1', Buffer.from(MATCH_ROWS_CSV, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${MATCH_ROWS_CSV}`, 'utf16le')],
  ['an export saved as Latin-1', Buffer.from(EXPORT_CSV.slice(1), 'latin1')],
])('does not decode %s', (_name, bytes) => {
  expect(() => decodeText(bytes)).toThrow('save it as CSV UTF-8');
});

const FRAGMENTS = [
  ...['', '"', ',', ';', '\t', '\n', '\r', ' ', '-', '.', '0', '{', ']', '|', '\0', '\ud83c'],
  ...['null', '__proto__', '1e999', '9'.repeat(400), 'x'.repeat(3_000), '31/02/25', '=1+1'],
];

const mutations = fc.record({
  offset: fc.nat(),
  removedLength: fc.oneof(fc.nat(3), fc.nat(200)),
  insertedText: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary' })),
});

function applyMutation(text, { offset, removedLength, insertedText }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertedText + text.slice(index + removedLength);
}

function listInvalidRecords(file) {
  const { records, context } = new RecordBuilder();
  const plan = runTask(planImport(file, records, { restoresDeleted: false, context }));
  const matches = plan.matches.map((match) => createMatchRecord(match, context.ownerId));
  return Object.entries({ ...plan.newRecords, matches }).flatMap(([name, list]) =>
    list.filter((record) => !RECORD_SCHEMAS[name].safeParse(record).success),
  );
}

test.each([
  ['BG Stats export', BG_STATS_JSON],
  ['sheet with one row per match', MATCH_ROWS_CSV],
  ['sheet with one row per participant', PARTICIPANT_ROWS_CSV],
  ['sheet of rounds', 'Date,Round,Mia,Noé\n4 Mar 2025,1,25,0\n,2,5,20\n,3,0,8\n,1,0,9\n,2,7,1\n'],
  ['sheet of seats', 'Date,1st,2nd,3rd\n2025-03-04,Mia,Noé,Omar\n2025-03-11,Omar,Mia,\n'],
  ['Tallycup export', EXPORT_CSV],
])('a mutated %s gives valid records or an ImportError', (_name, originalText) => {
  let readableCount = 0;
  const property = fc.property(fc.array(mutations, { minLength: 1, maxLength: 3 }), (edits) => {
    try {
      const text = edits.reduce(applyMutation, originalText);
      const file = parseImportFile(text, { gameId: getTemplate('hearts').id });
      expect(listInvalidRecords(file)).toEqual([]);
      readableCount++;
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
    }
  });
  fc.assert(property, { seed: 11, numRuns: 400 });
  expect(readableCount).toBeGreaterThan(20);
});
