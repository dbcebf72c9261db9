import fs from 'node:fs';
import path from 'node:path';

import FastImage from '@d11/react-native-fast-image';
import Share from 'react-native-share';

import { files } from '../files';
import { getCacheDirectory, sanitizeFileName, toFileUri, toPath } from '../fileSystem';
import { sharing } from '../sharing';
import { fetchResponse, writeTemporaryFile } from './support/blobUtilMock';

jest.mock('react-native-blob-util', () => require('./support/blobUtilMock'));
jest.mock('@d11/react-native-fast-image', () => ({ clearDiskCache: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const NAME = 'şirkət sənədi #1.pdf';
const SOURCE = { url: 'https://api.example.com/media/1', name: NAME };

const readFile = ({ uri }) => fs.readFileSync(toPath(uri), 'utf8');
const isStored = ({ uri }) => fs.existsSync(toPath(uri));

function createPickedFile() {
  const uri = toFileUri(writeTemporaryFile('picked.pdf', '%PDF'));
  return { uri, name: NAME, mimeType: 'application/pdf', size: 4 };
}

beforeEach(() => {
  const headers = { 'Content-Type': 'application/pdf; charset=binary' };
  fetchResponse.mockResolvedValue({ status: 200, headers, body: '%PDF' });
});

test.each([
  ['price/list.pdf', 'price_list.pdf'],
  ['..', 'file'],
  ['', 'file'],
  [`${'я'.repeat(200)}.pdf`, `${'я'.repeat(56)}.pdf`],
])('sanitizeFileName makes one short path segment, case %#', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

describe('createFormPart', () => {
  test("returns React Native's form part", async () => {
    const file = createPickedFile();
    expect(await files.createFormPart(file)).toEqual({
      uri: file.uri,
      name: NAME,
      type: 'application/pdf',
    });
  });

  test('rejects when the file is gone', async () => {
    const file = { ...createPickedFile(), uri: 'file:///missing.pdf' };
    await expect(files.createFormPart(file)).rejects.toMatchObject({ code: 'failed' });
  });

  test("finds a persisted file after the app's directory has moved", async () => {
    const file = await files.persist(createPickedFile());
    const staleUri = file.uri.replace('/documents/', '/old-container/');
    expect((await files.createFormPart({ ...file, uri: staleUri })).uri).toBe(file.uri);
  });
});

describe('persist and remove', () => {
  test('a persisted file outlives the picked one', async () => {
    const pickedFile = createPickedFile();
    const file = await files.persist(pickedFile);
    fs.rmSync(toPath(pickedFile.uri));
    expect(readFile(file)).toBe('%PDF');
  });

  test('remove deletes only the given file', async () => {
    const first = await files.persist(createPickedFile());
    const second = await files.persist(createPickedFile());
    await files.remove(first);
    expect([first, second].map(isStored)).toEqual([false, true]);
  });

  test('remove accepts a file that is already gone', async () => {
    const file = await files.persist(createPickedFile());
    await files.remove(file);
    await expect(files.remove(file)).resolves.toBeUndefined();
  });

  test('remove leaves a file that was not persisted', async () => {
    const file = createPickedFile();
    await files.remove(file);
    expect(isStored(file)).toBe(true);
  });

  test('clear deletes persisted and downloaded files', async () => {
    const storedFiles = [await files.persist(createPickedFile()), await files.download(SOURCE)];
    await files.clear();
    expect(storedFiles.map(isStored)).toEqual([false, false]);
  });

  test('clear empties the image cache', async () => {
    FastImage.clearDiskCache.mockClear();
    await files.clear();
    expect(FastImage.clearDiskCache).toHaveBeenCalled();
  });
});

describe('download', () => {
  test('resolves the saved file', async () => {
    const file = await files.download(SOURCE);
    expect(file).toMatchObject({ name: NAME, mimeType: 'application/pdf', size: 4 });
    expect(readFile(file)).toBe('%PDF');
  });

  test('sends the given headers', async () => {
    const headers = { Authorization: 'Bearer token' };
    await files.download({ ...SOURCE, headers });
    expect(fetchResponse).toHaveBeenLastCalledWith('GET', SOURCE.url, headers);
  });

  test('rejects with the status of a refusal', async () => {
    fetchResponse.mockResolvedValue({ status: 401, headers: {}, body: '{}' });
    await expect(files.download(SOURCE)).rejects.toMatchObject({ code: 'failed', status: 401 });
  });

  test('rejects when the server is unreachable', async () => {
    fetchResponse.mockRejectedValue(new Error('Unable to resolve host'));
    await expect(files.download(SOURCE)).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('sharing', () => {
  beforeEach(() => Share.open.mockResolvedValue({ success: true }));

  test('shares a link as part of the text', async () => {
    expect(await sharing.shareText({ text: 'Elif', url: 'ortak://users/7' })).toBe(true);
    expect(Share.open.mock.lastCall[0].message).toBe('Elif\nortak://users/7');
  });

  test('shares a copy in the cache directory under the display name', async () => {
    await sharing.shareFile(createPickedFile());
    const sharedPath = toPath(Share.open.mock.lastCall[0].url);
    expect(path.relative(getCacheDirectory(), sharedPath).split('/')).toEqual([
      expect.any(String),
      NAME,
    ]);
  });

  test('resolves null when the sheet is dismissed', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    expect(await sharing.shareText({ text: 'Elif' })).toBeNull();
  });

  test('rejects when the sheet cannot open', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));
    await expect(sharing.shareText({ text: 'Elif' })).rejects.toMatchObject({ code: 'failed' });
  });
});
