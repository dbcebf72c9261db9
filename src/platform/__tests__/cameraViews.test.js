import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useObjectOutput, useVideoOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { QrScanner } from '../views/QrScanner';
import { useQrOutput as useAndroidQrOutput } from '../views/useQrOutput.android';
import { VideoRecorder } from '../views/VideoRecorder';
import { writeTemporaryFile } from './support/blobUtilMock';

jest.mock('react-native-blob-util', () => require('./support/blobUtilMock'));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: { HD_16_9: { width: 720, height: 1280 } },
  isScannedCode: object => object.type === 'qr',
  useObjectOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const getCameraProps = () => screen.getByTestId('camera').props;

describe('QrScanner', () => {
  test('reports the text of a code on iOS', () => {
    const onScan = jest.fn();
    render(<QrScanner onScan={onScan} />);
    useObjectOutput.mock.lastCall[0].onObjectsScanned([{ type: 'qr', value: 'ortak://users/7' }]);
    expect(onScan).toHaveBeenCalledWith('ortak://users/7');
  });

  test('reports only codes with text on Android', () => {
    const onScan = jest.fn();
    renderHook(() => useAndroidQrOutput({ onScan }));
    const { onBarcodeScanned } = useBarcodeScannerOutput.mock.lastCall[0];
    onBarcodeScanned([]);
    onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'ortak://users/7' }]);
    expect(onScan.mock.calls).toEqual([['ortak://users/7']]);
  });

  test('reports a camera error', () => {
    const onError = jest.fn();
    render(<QrScanner testID="camera" onError={onError} />);
    getCameraProps().onError(new Error('Camera is in use'));
    expect(onError.mock.lastCall[0].code).toBe('failed');
  });
});

describe('VideoRecorder', () => {
  let recorder;
  let output;
  let props;

  async function startRecording() {
    render(<VideoRecorder {...props} isRecording />);
    await act(async () => getCameraProps().onStarted());
  }

  beforeEach(() => {
    recorder = { isRecording: true, startRecording: jest.fn(), stopRecording: jest.fn() };
    output = { createRecorder: jest.fn(async () => recorder), setOutputSettings: jest.fn() };
    props = { testID: 'camera', onRecorded: jest.fn(), onError: jest.fn() };
    useVideoOutput.mockReturnValue(output);
  });

  test('waits for the camera before it records', async () => {
    render(<VideoRecorder {...props} isRecording />);
    await act(async () => {});
    expect(output.createRecorder).not.toHaveBeenCalled();
  });

  test('limits a recording to less than 60 s', async () => {
    await startRecording();
    expect(output.createRecorder).toHaveBeenCalledWith({ maxDuration: 59.5 });
  });

  test('stops when isRecording is cleared', async () => {
    await startRecording();
    screen.rerender(<VideoRecorder {...props} isRecording={false} />);
    await waitFor(() => expect(recorder.stopRecording).toHaveBeenCalled());
  });

  test('reports the finished file', async () => {
    await startRecording();
    recorder.startRecording.mock.lastCall[0](writeTemporaryFile('1.mp4', 'video'), 'stopped');
    await waitFor(() => expect(props.onRecorded).toHaveBeenCalled());
    expect(props.onRecorded.mock.lastCall[0]).toMatchObject({ mimeType: 'video/mp4', size: 5 });
  });

  test('reports a recorder that cannot start', async () => {
    recorder.startRecording.mockRejectedValue(new Error('Insufficient storage'));
    await startRecording();
    expect(props.onError.mock.lastCall[0].code).toBe('failed');
  });

  test('reports nothing after it is closed', async () => {
    await startRecording();
    screen.unmount();
    recorder.startRecording.mock.lastCall[1](new Error('Session closed'));
    expect(props.onError).not.toHaveBeenCalled();
  });
});
