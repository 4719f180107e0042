import { createFileName } from './fileNames';

test('joins the parts with hyphens', () => {
  expect(createFileName(['Tallycup', 'Ana', '2027-01-10'], 'pdf')).toBe(
    'Tallycup - Ana - 2027-01-10.pdf',
  );
});

test('keeps characters that are safe in a file name', () => {
  expect(createFileName(['José & Zoë'], 'pdf')).toBe('José & Zoë.pdf');
});

test.each([
  ['../../notes', 'notes'],
  ['a\\b:c*d?e|f', 'a b c d e f'],
  ['<b>&"x', 'b & x'],
  ['100% #1', '100 1'],
  ['a\n\u0000\u202eb', 'a b'],
])('replaces the unsafe characters of %j', (part, expected) => {
  expect(createFileName([part], 'pdf')).toBe(`${expected}.pdf`);
});

test('omits a part that has no safe character', () => {
  expect(createFileName(['Tallycup', '???', 'Ana'], 'csv')).toBe('Tallycup - Ana.csv');
});

test('keeps the part that follows a long one', () => {
  expect(createFileName(['Tallycup', 'x'.repeat(100), '2027-01-10'], 'pdf')).toMatch(
    /x - 2027-01-10\.pdf$/,
  );
});

test('stays within 255 bytes', () => {
  const fileName = createFileName(Array(5).fill('語'.repeat(100)), 'pdf');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
