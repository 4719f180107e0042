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
import { createMatchRecord } from './importedRecord';
import { ImportError } from './importError';
import { planImport } from './importPlan';

const decodeText = (text, encoding) => new TextDecoder().decode(Buffer.from(text, encoding));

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
    'two Player columns',
    'Date,Player,Score,Player,Score\n2025-03-04,Mia,1,Noé,2\n',
    'noPlayerColumns',
  ],
  ['an Opponent column', 'Date,Player,Score,Opponent\n2025-03-04,Mia,1,Noé\n', 'noPlayerColumns'],
  [
    'scores by seat',
    'Date,Home,Away,Home score,Away score\n2025-03-04,Mia,Noé,1,2\n',
    'noPlayerColumns',
  ],
  ['a workbook', 'PK\u0003\u0004\u0014\u0000', 'workbook'],
  ['Latin-1', decodeText(MATCH_ROWS_CSV, 'latin1'), 'notUtf8'],
  ['UTF-16', decodeText(`\uFEFF${MATCH_ROWS_CSV}`, 'utf16le'), 'notUtf8'],
  ['an export saved as Latin-1', decodeText(EXPORT_CSV.slice(1), 'latin1'), 'notUtf8'],
  ['an export without a column', EXPORT_CSV.replace('Seat', 'Chair'), 'missingExportColumn'],
  ['more than 30 MB', 'x'.repeat(30_000_001), 'tooLarge'],
  ['20,001 rows', `Date,Mia,Noé\n${'2025-03-04,1,2\n'.repeat(20_001)}`, 'tooManyMatches'],
  ['20,001 plays', createBgStatsText(Array(20_001).fill({})), 'tooManyMatches'],
])('refuses %s', (_name, text, expectedCode) => {
  expect(getErrorCode(text)).toBe(expectedCode);
});

const FRAGMENTS = [
  ...['', '"', ',', ';', '\t', '\n', '\r', ' ', '-', '.', '0', '{', ']', '|', '\0', '\ud83c'],
  ...['null', '__proto__', '1e999', '9'.repeat(400), 'x'.repeat(3_000), '31/02/25', '=1+1'],
];

const mutations = fc.record({
  position: fc.nat(),
  removedLength: fc.oneof(fc.nat(3), fc.nat(200)),
  insertedText: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary' })),
});

function applyMutation(text, { position, removedLength, insertedText }) {
  const index = position % (text.length + 1);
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
