import Papa from 'papaparse';
import { parseImportFile } from '..';
import { MATCH_ROWS_CSV, PARTICIPANT_ROWS_CSV } from '../../../../tests/support/importFiles';

function editRows(text, editRow, config = {}) {
  return Papa.unparse(Papa.parse(text.trim()).data.map(editRow), { newline: '\n', ...config });
}

const changeDelimiter = (text, delimiter) => editRows(text, (row) => row, { delimiter });
const formatDates = (text, format) => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, format);
const groupDigits = (text, format) => text.replace(/\b([25])(1[25]0)\b/, format);
const getMonthName = (month) => ({ '03': 'March', '05': 'May' })[month];

const VARIANTS = {
  semicolons: (text) => changeDelimiter(text, ';'),
  tabs: (text) => changeDelimiter(text, '\t'),
  'a byte order mark': (text) => `\uFEFF${text}`,
  CRLF: (text) => text.replaceAll('\n', '\r\n'),
  CR: (text) => text.replaceAll('\n', '\r'),
  'mixed line endings': (text) => text.replace('\n', '\r\n'),
  'no final line ending': (text) => text.trim(),
  'a title': (text) => `Friday cards, since 2019\n\n${text}`,
  'a title with commas above semicolons': (text) => `Us, them, all\n${changeDelimiter(text, ';')}`,
  'metadata rows': (text) => `Date,2025-06-01\nKept by,Mia\n${text}`,
  'a repeated header': (text) => text.replace(/^(.*\n)(.*\n)/, '$1$2$1'),
  'a sep line': (text) => `sep=;\n${changeDelimiter(text, ';')}`,
  'empty rows': (text) => text.replaceAll('\n', '\n\n,,,,\n  \n'),
  'empty columns': (text) => editRows(text, ([first, ...rest]) => ['', first, '', ...rest, '']),
  'a delimiter after each data row': (text) =>
    editRows(text, (row, index) => (index === 0 ? row : [...row, ''])),
  'a row number column': (text) => editRows(text, (row, index) => [index || '#', ...row]),
  'a weekday column': (text) => editRows(text, (row, index) => [index ? 'Tue' : 'Day', ...row]),
  'upper-case headers': (text) =>
    text.replace(/Date|Notes|Match|Game|Player|Score|Winner/g, (header) => header.toUpperCase()),
  'spaces around cells': (text) => editRows(text, (row) => row.map((cell) => ` ${cell} `)),
  'a space after each comma': (text) => text.replace(/,(?! )/g, ', '),
  'every cell quoted': (text) => editRows(text, (row) => row, { quotes: true }),
  'decomposed accents': (text) => text.normalize('NFD'),
  'spaces in thousands': (text) => groupDigits(text, '$1\u202f$2'),
  'thousands with decimals': (text) => groupDigits(text, '"$1,$2.00"'),
  'European thousands with decimals': (text) => groupDigits(changeDelimiter(text, ';'), '$1.$2,00'),
  'an exponent': (text) => groupDigits(text, '$1.$2E+03'),
  'a typographic minus': (text) => text.replace(',-', ',−'),
  'negatives in brackets': (text) => text.replace(/,-(\d+)/, ',($1)'),
  'day-first dates': (text) => formatDates(text, '$3/$2/$1'),
  'month-first dates': (text) => formatDates(text, '$2/$3/$1'),
  'dates with dots': (text) => formatDates(text, '$3.$2.$1'),
  'dates at midnight': (text) => formatDates(text, '$1/$2/$3 00:00:00'),
  'month names': (text) =>
    formatDates(text, (_, year, month, day) => `"Tuesday, ${getMonthName(month)} ${day}, ${year}"`),
  'abbreviated months': (text) =>
    formatDates(text, (_, _year, month, day) => `${day}-${getMonthName(month).slice(0, 3)}-25`),
  'date serial numbers': (text) =>
    formatDates(text, (date) => String(Date.parse(date) / 86_400_000 + 25_569)),
  'an unknown date header': (text) => text.replace('Date', 'Evening'),
};

describe.each([
  ['one row per match', MATCH_ROWS_CSV],
  ['one row per participant', PARTICIPANT_ROWS_CSV],
])('%s', (_layout, cleanText) => {
  const cleanMatches = parseImportFile(cleanText).matches;

  test.each(Object.entries(VARIANTS))('gives the clean result with %s', (_name, createVariant) => {
    const text = createVariant(cleanText);
    expect(text).not.toBe(cleanText);
    expect(parseImportFile(text)).toMatchObject({
      matches: cleanMatches,
      skippedRows: [],
      questions: { dateOrder: null, decimalSeparator: null },
    });
  });

  test.each([
    ['commas', groupDigits(cleanText, '"$1,$2"'), { decimalSeparator: '.' }],
    ['points', groupDigits(changeDelimiter(cleanText, ';'), '$1.$2'), { decimalSeparator: ',' }],
  ])('asks about %s in thousands, then gives the clean result', (_name, text, answers) => {
    expect(parseImportFile(text).questions.decimalSeparator.answer).toBeNull();
    expect(parseImportFile(text, answers).matches).toEqual(cleanMatches);
  });

  test('skips a row that an unquoted thousands separator has shifted', () => {
    const { skippedRows } = parseImportFile(groupDigits(cleanText, '$1,$2'));
    expect(skippedRows).toMatchObject([{ reason: 'extraCells' }]);
  });

  test('skips a row of totals', () => {
    const file = parseImportFile(`${cleanText}Total,71,2178,867,\n`);
    expect(file.matches).toEqual(cleanMatches);
    expect(file.skippedRows).toHaveLength(1);
  });
});
