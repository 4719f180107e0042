import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { expoFiles } from './expoFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'file:///cache/project' },
}));

const contentsByUri = new Map();

beforeEach(() => {
  Directory.mockImplementation((...segments) => {
    const uri = segments.join('/');
    const listFileUris = () => [...contentsByUri.keys()].filter((key) => key.startsWith(`${uri}/`));
    return {
      uri,
      exists: listFileUris().length > 0,
      delete: () => listFileUris().forEach((fileUri) => contentsByUri.delete(fileUri)),
    };
  });
  // As Expo Go on Android does, this permits only content URIs and the project's own directory.
  File.mockImplementation((...segments) => {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    if (!/^(content:|file:\/\/\/cache\/project\/)/.test(uri))
      throw new Error(`No permission for ${uri}`);
    return {
      uri,
      create: () => undefined,
      write: (content, options) => contentsByUri.set(uri, Buffer.from(content, options?.encoding)),
      bytes: async () => new Uint8Array(contentsByUri.get(uri)),
    };
  });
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

  expoFiles.removeSharedFiles();

  expect(contentsByUri.has(uri)).toBe(false);
});
