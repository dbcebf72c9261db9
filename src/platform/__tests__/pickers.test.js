import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { toFileUri } from '../fileSystem';
import { pickers } from '../pickers';
import { writeTemporaryFile } from './support/blobUtilMock';
import { runOnAndroid } from './support/os';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-blob-util', () => require('./support/blobUtilMock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isKnownType: ({ value }) => ({ UTType: { 'application/pdf': 'com.adobe.pdf' }[value] }),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const ASSET = {
  uri: 'file:///tmp/1.jpg',
  fileName: '1.jpg',
  type: 'image/jpg',
  fileSize: 900,
  width: 1200,
  height: 1600,
};
const PHOTO = {
  uri: 'file:///tmp/1.jpg',
  name: '1.jpg',
  mimeType: 'image/jpeg',
  size: 900,
  width: 1200,
  height: 1600,
};

beforeEach(() => jest.clearAllMocks());

describe('pickImages', () => {
  test('resolves the picked files', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
    expect(await pickers.pickImages()).toEqual([PHOTO]);
  });

  test('asks for images compressed to 1600 px', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
    await pickers.pickImages({ limit: 8 });
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      maxWidth: 1600,
      maxHeight: 1600,
      quality: 0.8,
      selectionLimit: 8,
    });
  });

  test('labels a converted HEIC photo as JPEG', async () => {
    const assets = [{ ...ASSET, fileName: '1.HEIC', type: 'image/heic' }];
    launchImageLibrary.mockResolvedValue({ assets });
    expect(await pickers.pickImages()).toEqual([PHOTO]);
  });

  test('drops the images over the limit', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });
    expect(await pickers.pickImages({ limit: 2 })).toHaveLength(2);
  });

  test('rejects with the message of a picker error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file' });
    await expect(pickers.pickImages()).rejects.toMatchObject({
      code: 'failed',
      message: 'Unsupported file',
    });
  });
});

test.each(['pickImages', 'takePhoto', 'pickVideo'])('%s resolves null on cancel', async method => {
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickers[method]()).toBeNull();
});

describe('takePhoto', () => {
  test('resolves the photo', async () => {
    launchCamera.mockResolvedValue({ assets: [ASSET] });
    expect(await pickers.takePhoto()).toEqual(PHOTO);
  });

  test('opens no camera after a denial', async () => {
    request.mockResolvedValueOnce('blocked');
    await expect(pickers.takePhoto()).rejects.toMatchObject({ permission: 'camera' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test.each([
    ['camera_unavailable', 'unavailable'],
    ['permission', 'permission_denied'],
  ])('turns %s into %s', async (errorCode, code) => {
    launchCamera.mockResolvedValue({ errorCode });
    await expect(pickers.takePhoto()).rejects.toMatchObject({ code });
  });
});

test('pickVideo resolves the duration in milliseconds and the size', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ ...ASSET, type: 'video/mp4', duration: 61.2 }],
  });
  expect(await pickers.pickVideo()).toMatchObject({ durationMs: 61_200, size: 900 });
});

describe('pickDocuments', () => {
  const pickPdf = () => pickers.pickDocuments({ mimeTypes: ['application/pdf'] });

  beforeEach(() => {
    const localUri = toFileUri(writeTemporaryFile('Устав 100%.pdf', '%PDF'));
    pick.mockResolvedValue([
      { uri: 'content://documents/7', name: 'Устав 100%.pdf', type: 'application/pdf', size: null },
    ]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);
  });

  test('resolves a local copy with its name and measured size', async () => {
    expect(await pickPdf()).toEqual([
      {
        uri: expect.stringMatching(/^file:/),
        name: 'Устав 100%.pdf',
        mimeType: 'application/pdf',
        size: 4,
      },
    ]);
  });

  test('filters by uniform type identifier on iOS', async () => {
    await pickPdf();
    expect(pick.mock.lastCall[0].type).toEqual(['com.adobe.pdf']);
  });

  test('filters by MIME type on Android', async () => {
    runOnAndroid();
    await pickPdf();
    expect(pick.mock.lastCall[0].type).toEqual(['application/pdf']);
  });

  test('resolves null on cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickPdf()).toBeNull();
  });

  test('rejects when the document cannot be copied', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    await expect(pickPdf()).rejects.toMatchObject({ code: 'failed', message: 'No space left' });
  });
});
