import { nativeNotifee } from './support/notifeeOnAndroid';

import { AndroidForegroundServiceType } from '@notifee/react-native';
import InCallManager from 'react-native-incall-manager';
import { request } from 'react-native-permissions';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

import { createFakeStream } from '../../../dev/testing/fakePlatform';
import { callAudio } from '../callAudio';
import { rtc } from '../rtc';
import { runOnAndroid } from './support/os';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
}));
jest.mock('react-native-incall-manager', () => ({
  __esModule: true,
  default: {
    setForceSpeakerphoneOn: jest.fn(),
    start: jest.fn(),
    startRingback: jest.fn(),
    stop: jest.fn(),
    stopRingback: jest.fn(),
    startRingtone: jest.fn(),
    stopRingtone: jest.fn(),
  },
}));

const { FOREGROUND_SERVICE_TYPE_CAMERA, FOREGROUND_SERVICE_TYPE_MICROPHONE } =
  AndroidForegroundServiceType;
const VOICE_CALL = { video: false, title: 'Call in progress', body: 'Elif Yılmaz' };

function denyPermission(pattern) {
  request.mockImplementation(async permission =>
    pattern.test(permission) ? 'blocked' : 'granted',
  );
}

beforeEach(async () => {
  await callAudio.stop();
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
});

describe('rtc', () => {
  test('createPeerConnection passes the ICE servers', () => {
    const configuration = { iceServers: [{ urls: 'turn:turn.example.com' }] };
    expect(rtc.createPeerConnection(configuration)).toBeInstanceOf(RTCPeerConnection);
    expect(RTCPeerConnection).toHaveBeenCalledWith(configuration);
  });

  test('a voice call opens the microphone without the camera permission', async () => {
    denyPermission(/CAMERA/);
    await rtc.getUserMedia({ video: false });
    expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({ audio: true, video: false });
  });

  test('a video call opens the front camera', async () => {
    await rtc.getUserMedia({ video: true });
    expect(mediaDevices.getUserMedia.mock.lastCall[0].video.facingMode).toBe('user');
  });

  test.each([
    ['camera', /CAMERA/],
    ['microphone', /MICROPHONE/],
  ])('a denied %s opens no stream', async (permission, pattern) => {
    denyPermission(pattern);
    await expect(rtc.getUserMedia({ video: true })).rejects.toMatchObject({ permission });
    expect(mediaDevices.getUserMedia).not.toHaveBeenCalled();
  });

  test('a denied Bluetooth permission does not prevent a call', async () => {
    runOnAndroid();
    denyPermission(/BLUETOOTH/);
    await rtc.getUserMedia({ video: false });
    expect(request).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
    expect(mediaDevices.getUserMedia).toHaveBeenCalled();
  });

  test('rejects when capture fails', async () => {
    mediaDevices.getUserMedia.mockRejectedValueOnce({ name: 'AbortError', message: 'No camera' });
    await expect(rtc.getUserMedia({ video: true })).rejects.toMatchObject({
      code: 'failed',
      message: 'No camera',
    });
  });

  test('switchCamera keeps the resolution', async () => {
    const track = { applyConstraints: jest.fn() };
    await rtc.switchCamera({ getVideoTracks: () => [track] }, 'environment');
    expect(track.applyConstraints.mock.lastCall[0]).toMatchObject({
      facingMode: 'environment',
      width: 1280,
    });
  });

  test('releaseStream stops the tracks and frees the capturer', () => {
    const stream = { ...createFakeStream({ video: true }), release: jest.fn() };
    rtc.releaseStream(stream);
    stream.getTracks().forEach(track => expect(track.stop).toHaveBeenCalled());
    expect(stream.release).toHaveBeenCalled();
  });
});

describe('callAudio', () => {
  test('starts no foreground service on iOS', async () => {
    await callAudio.start({ ...VOICE_CALL, video: true });
    expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
    expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();
  });

  test.each([
    [false, [FOREGROUND_SERVICE_TYPE_MICROPHONE]],
    [true, [FOREGROUND_SERVICE_TYPE_MICROPHONE, FOREGROUND_SERVICE_TYPE_CAMERA]],
  ])('with video %p, Android starts a service of the granted types', async (video, types) => {
    runOnAndroid();
    await callAudio.start({ ...VOICE_CALL, video });
    expect(nativeNotifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: types,
    });
  });

  test('stop ends a service that is still starting', async () => {
    runOnAndroid();
    await Promise.all([callAudio.start(VOICE_CALL), callAudio.stop()]);
    const [stopOrder] = nativeNotifee.stopForegroundService.mock.invocationCallOrder;
    expect(stopOrder).toBeGreaterThan(
      nativeNotifee.displayNotification.mock.invocationCallOrder[0],
    );
  });

  test('start rejects when Android refuses the service', async () => {
    runOnAndroid();
    nativeNotifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));
    await expect(callAudio.start(VOICE_CALL)).rejects.toMatchObject({ code: 'failed' });
  });

  test('stop silences a call that was never answered', async () => {
    await callAudio.stop();
    expect(InCallManager.stopRingtone).toHaveBeenCalled();
    expect(InCallManager.stopRingback).toHaveBeenCalled();
  });

  test('iOS plays the bundled ringtone', () => {
    callAudio.startRingtone();
    expect(InCallManager.startRingtone).toHaveBeenCalledWith('_BUNDLE_', expect.any(Array));
  });

  test("Android plays the member's ringtone", () => {
    runOnAndroid();
    callAudio.startRingtone();
    expect(InCallManager.startRingtone).toHaveBeenCalledWith('_DEFAULT_', expect.any(Array));
  });

  test('iOS plays the bundled ringback tone', () => {
    callAudio.startRingback();
    expect(InCallManager.startRingback).toHaveBeenCalledWith('_BUNDLE_');
  });

  test('setSpeaker overrides the automatic route', () => {
    callAudio.setSpeaker(false);
    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
  });
});
