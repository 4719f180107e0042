import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { expoFiles } from './expoFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));

const CACHE_URI = 'file:///cache/project';
const contentsByUri = new Map();

function removeFiles(uri) {
  for (const fileUri of contentsByUri.keys())
    if (fileUri === uri || fileUri.startsWith(`${uri}/`)) contentsByUri.delete(fileUri);
}

function listCacheEntries() {
  return [...contentsByUri.keys()]
    .filter((uri) => uri.startsWith(`${CACHE_URI}/`))
    .map((uri) => {
      const [name, childName] = uri.slice(CACHE_URI.length + 1).split('/');
      const entry = Object.create((childName ? Directory : File).prototype);
      return Object.assign(entry, { name, delete: () => removeFiles(`${CACHE_URI}/${name}`) });
    });
}

// As Expo Go on Android does, this permits only content URIs and the project's own directory.
function createFile(...segments) {
  const uri = segments.map((segment) => segment.uri ?? segment).join('/');
  const isPermitted = uri.startsWith('content:') || uri.startsWith(`${CACHE_URI}/`);
  const requirePermission =
    (operation) =>
    (...parameters) => {
      if (!isPermitted) throw new Error(`No permission for ${uri}`);
      return operation(...parameters);
    };
  return {
    uri,
    exists: isPermitted && contentsByUri.has(uri),
    create: requirePermission(() => undefined),
    write: requirePermission((content, { encoding }) =>
      contentsByUri.set(uri, Buffer.from(content, encoding)),
    ),
    bytes: requirePermission(async () => new Uint8Array(contentsByUri.get(uri))),
    delete: requirePermission(() => removeFiles(uri)),
  };
}

beforeEach(() => {
  contentsByUri.clear();
  Paths.cache = { uri: CACHE_URI, list: listCacheEntries };
  File.mockImplementation(createFile);
});

afterEach(() => jest.restoreAllMocks());

async function pickOnAndroid(bytes) {
  jest.replaceProperty(Platform, 'OS', 'android');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true } = {}) => {
    const uri = copyToCacheDirectory
      ? 'file:///cache/DocumentPicker/1.csv'
      : 'content://documents/1';
    contentsByUri.set(uri, bytes);
    return { assets: [{ uri, name: 'Scores.csv' }] };
  });
  return expoFiles.pickFile();
}

test('reads a picked file on Android', async () => {
  const file = await pickOnAndroid(Buffer.from('Noé'));
  expect(await file.readText()).toBe('Noé');
});

test('keeps the original of a picked file on Android', async () => {
  await (await pickOnAndroid(Buffer.from('Noé'))).readText();
  expect([...contentsByUri.keys()]).toEqual(['content://documents/1']);
});

test('removes the copy of a picked file on iOS once it is read', async () => {
  const uri = `${CACHE_URI}/DocumentPicker/1.csv`;
  contentsByUri.set(uri, Buffer.from('Noé'));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Scores.csv' }] });

  await (await expoFiles.pickFile()).readText();

  expect([...contentsByUri.keys()]).toEqual([]);
});

test('rejects a picked file that is not UTF-8', async () => {
  const file = await pickOnAndroid(Buffer.from('Noé,Mia', 'latin1'));
  await expect(file.readText()).rejects.toMatchObject({ code: 'notUtf8' });
});

test('has iOS copy a picked file, whose original it may not read later', async () => {
  getDocumentAsync.mockResolvedValue({ assets: null });
  await expoFiles.pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
});

test('shares a PDF from the directory that it may write to', async () => {
  printToFileAsync.mockImplementation(async ({ base64 }) => ({
    uri: 'file:///cache/Print/1.pdf',
    base64: base64 ? Buffer.from('%PDF').toString('base64') : undefined,
  }));
  await expoFiles.sharePdf({ html: '<p>', fileName: 'Report.pdf' });
  const [uri] = shareAsync.mock.lastCall;
  expect([uri, String(contentsByUri.get(uri))]).toEqual([
    'file:///cache/project/shared/Report.pdf',
    '%PDF',
  ]);
});

test('removes the printer’s file once it has the PDF', async () => {
  const uri = `${CACHE_URI}/Print/1.pdf`;
  contentsByUri.set(uri, Buffer.from('%PDF'));
  printToFileAsync.mockResolvedValue({ uri, base64: Buffer.from('%PDF').toString('base64') });

  await expoFiles.sharePdf({ html: '<p>', fileName: 'Report.pdf' });

  expect(contentsByUri.has(uri)).toBe(false);
});

test('shares a captured view under its file name', async () => {
  captureRef.mockImplementation(async (_view, { result }) =>
    result === 'base64' ? Buffer.from('PNG').toString('base64') : 'file:///cache/1.png',
  );
  await expoFiles.sharePicture({ viewRef: { current: {} }, fileName: 'Result.png' });
  const [uri] = shareAsync.mock.lastCall;
  expect([uri, String(contentsByUri.get(uri))]).toEqual([
    'file:///cache/project/shared/Result.png',
    'PNG',
  ]);
});

test('removes the copy of a shared file', async () => {
  await expoFiles.shareCsv({ text: 'Ana', fileName: 'History.csv' });
  const [uri] = shareAsync.mock.lastCall;

  expoFiles.removeTemporaryFiles();

  expect(contentsByUri.has(uri)).toBe(false);
});

test.each([
  ['removes', 'Print/1.pdf', false],
  ['removes', 'DocumentPicker/1.xlsx', false],
  ['removes', 'Tallycup history - 2026-11-20.csv', false],
  ['removes', 'Tallycup report - 2026-11-20.pdf', false],
  ['keeps', 'ExponentAsset-1.ttf', true],
  ['keeps', 'http-cache/journal', true],
])('clearing the cache %s %s', (_verb, path, isRetained) => {
  contentsByUri.set(`${CACHE_URI}/${path}`, Buffer.from('Ana'));

  expoFiles.removeTemporaryFiles();

  expect(contentsByUri.has(`${CACHE_URI}/${path}`)).toBe(isRetained);
});
