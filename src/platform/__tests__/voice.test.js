import './support/blobUtilMock';

import fs from 'node:fs';

import { createSound } from 'react-native-nitro-sound';
import { request } from 'react-native-permissions';

import { voicePlayer } from '../voicePlayer';
import { voiceRecorder } from '../voiceRecorder';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-blob-util', () => require('./support/blobUtilMock'));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

const NOTE_URL = 'https://api.example.com/media/note';
const SOUND_METHODS = [
  'addPlayBackListener',
  'addPlaybackEndListener',
  'addRecordBackListener',
  'pausePlayer',
  'removePlayBackListener',
  'removePlaybackEndListener',
  'removeRecordBackListener',
  'resumePlayer',
  'seekToPlayer',
  'setSubscriptionDuration',
  'startPlayer',
  'startRecorder',
  'stopPlayer',
  'stopRecorder',
];

function createSoundMock() {
  const mock = Object.fromEntries(SOUND_METHODS.map(name => [name, jest.fn(async () => {})]));
  mock.startRecorder.mockImplementation(async path => fs.writeFileSync(path, 'audio'));
  return mock;
}

let sound;

beforeEach(() => {
  sound = createSoundMock();
  createSound.mockReset().mockReturnValueOnce(sound).mockImplementation(createSoundMock);
});

afterEach(() => Promise.all([voiceRecorder.cancel(), voicePlayer.stop()]));

describe('voiceRecorder', () => {
  test('stop resolves the file with its duration and size', async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(1000);
    await voiceRecorder.start();
    clock.mockReturnValue(4200);
    const file = await voiceRecorder.stop();
    clock.mockRestore();
    expect(file).toMatchObject({ mimeType: 'audio/mp4', durationMs: 3200, size: 5 });
  });

  test.each([
    [-160, 0],
    [-30, 0.5],
    [0, 1],
  ])('reports %i dB as level %d', async (currentMetering, level) => {
    const onProgress = jest.fn();
    await voiceRecorder.start({ onProgress });
    sound.addRecordBackListener.mock.lastCall[0]({ currentPosition: 500, currentMetering });
    expect(onProgress).toHaveBeenCalledWith({ durationMs: 500, level });
  });

  test('records nothing after a denial', async () => {
    request.mockResolvedValueOnce('blocked');
    await expect(voiceRecorder.start()).rejects.toMatchObject({ permission: 'microphone' });
    expect(sound.startRecorder).not.toHaveBeenCalled();
  });

  test('start rejects when the microphone is busy', async () => {
    sound.startRecorder.mockRejectedValue(new Error('start failed'));
    await expect(voiceRecorder.start()).rejects.toMatchObject({ code: 'failed' });
  });

  test('stop rejects without a recording', async () => {
    await expect(voiceRecorder.stop()).rejects.toMatchObject({ code: 'failed' });
  });

  test('cancel deletes the recording, also when it is too short to stop', async () => {
    sound.stopRecorder.mockRejectedValue(new Error('stop failed'));
    await voiceRecorder.start();
    await voiceRecorder.cancel();
    expect(fs.existsSync(sound.startRecorder.mock.lastCall[0])).toBe(false);
  });

  test('a cancel during the start releases the microphone', async () => {
    await Promise.all([voiceRecorder.start(), voiceRecorder.cancel()]);
    expect(sound.stopRecorder).toHaveBeenCalled();
  });
});

describe('voicePlayer', () => {
  test('plays a local note by its path', async () => {
    await voicePlayer.play('file:///files/voice%20note.m4a');
    expect(sound.startPlayer).toHaveBeenCalledWith('/files/voice note.m4a');
  });

  test('reports the position', async () => {
    const onProgress = jest.fn();
    await voicePlayer.play(NOTE_URL, { onProgress });
    sound.addPlayBackListener.mock.lastCall[0]({ currentPosition: 500, duration: 3000 });
    expect(onProgress).toHaveBeenCalledWith({ positionMs: 500, durationMs: 3000 });
  });

  test('calls onEnd once when a note ends and is then stopped', async () => {
    const onEnd = jest.fn();
    await voicePlayer.play(NOTE_URL, { onEnd });
    sound.addPlaybackEndListener.mock.lastCall[0]();
    await voicePlayer.stop();
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('a second note ends the first', async () => {
    const onEnd = jest.fn();
    await voicePlayer.play(NOTE_URL, { onEnd });
    await voicePlayer.play(NOTE_URL);
    expect(sound.stopPlayer).toHaveBeenCalled();
    expect(onEnd).toHaveBeenCalled();
  });

  test('a note that is stopped at once never starts', async () => {
    await Promise.all([voicePlayer.play(NOTE_URL), voicePlayer.stop()]);
    expect(sound.startPlayer).not.toHaveBeenCalled();
  });

  test('passes pause, seek and resume to the playing note', async () => {
    await voicePlayer.play(NOTE_URL);
    await voicePlayer.pause();
    await voicePlayer.seek(1500);
    await voicePlayer.resume();
    const { pausePlayer, seekToPlayer, resumePlayer } = sound;
    expect([pausePlayer, seekToPlayer, resumePlayer].map(method => method.mock.calls)).toEqual([
      [[]],
      [[1500]],
      [[]],
    ]);
  });

  test('rejects when the note cannot be loaded', async () => {
    sound.startPlayer.mockRejectedValue(new Error('MediaPlayer error'));
    await expect(voicePlayer.play(NOTE_URL)).rejects.toMatchObject({ code: 'failed' });
  });
});
