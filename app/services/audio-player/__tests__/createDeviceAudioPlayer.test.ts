import { nativeAudio } from '../../../../test/native/expoAudio';
import { createAudioSession } from '../../audio-session/createAudioSession';
import { createDeviceAudioPlayer } from '../createDeviceAudioPlayer';

jest.mock('expo-audio', () => require('../../../../test/native/expoAudio'));
jest.mock('expo-speech-recognition', () =>
  require('../../../../test/native/expoSpeechRecognition'),
);

const DURATIONS_SEC = { 'a.wav': 4, 'empty.wav': 0, 'b.wav': 6 };

let statuses;
beforeEach(() => {
  jest.useFakeTimers();
  nativeAudio.reset();
  nativeAudio.getDurationSec = (uri) => DURATIONS_SEC[uri];
  statuses = [];
});

function loadRecording(uris = ['a.wav', 'empty.wav', 'b.wav']) {
  const audioPlayer = createDeviceAudioPlayer(createAudioSession());
  return audioPlayer.loadRecording(uris, (status) => statuses.push(status));
}

/** Runs each action in turn, and lets the player settle after each. */
async function runActions(...actions) {
  for (const action of actions) {
    action();
    await jest.advanceTimersByTimeAsync(0);
  }
}

function createPlaybackStep(elapsedSec) {
  return () => nativeAudio.advancePlayback(elapsedSec);
}

test('the parts load as one paused recording', async () => {
  const playback = await loadRecording();

  expect(playback.durationSec).toBe(10);
  expect(nativeAudio.getPlayingPlayer()).toBeUndefined();
});

test('playback continues into the next part, with one native player at a time', async () => {
  const playback = await loadRecording();

  await runActions(playback.play, createPlaybackStep(4), createPlaybackStep(1));

  expect(statuses.at(-1)).toEqual({ isPlaying: true, positionSec: 5 });
  expect(nativeAudio.players).toMatchObject([
    { uri: 'b.wav', playing: true, options: { keepAudioSessionActive: true } },
  ]);
});

test('playback stops at the end, and then starts again from 0', async () => {
  const playback = await loadRecording();

  await runActions(playback.play, createPlaybackStep(4), createPlaybackStep(6));
  const statusAtEnd = statuses.at(-1);
  await runActions(playback.play);

  expect(statusAtEnd).toEqual({ isPlaying: false, positionSec: 10 });
  expect(nativeAudio.getPlayingPlayer()).toMatchObject({ uri: 'a.wav', currentTime: 0 });
});

test('pause keeps the position', async () => {
  const playback = await loadRecording();

  await runActions(playback.play, createPlaybackStep(3), playback.pause);
  const pausedPlayer = nativeAudio.getPlayingPlayer();
  await runActions(playback.play);

  expect(pausedPlayer).toBeUndefined();
  expect(statuses.at(-1)).toEqual({ isPlaying: true, positionSec: 3 });
});

test.each([
  [7, 'b.wav', 3, { isPlaying: true, positionSec: 7 }],
  [4, 'b.wav', 0, { isPlaying: true, positionSec: 4 }],
  [-5, 'a.wav', 0, { isPlaying: true, positionSec: 0 }],
  [99, 'b.wav', 6, { isPlaying: false, positionSec: 10 }],
])(
  'a seek to %d s during playback is %s at %d s',
  async (positionSec, uri, currentTime, status) => {
    const playback = await loadRecording();

    await runActions(playback.play, () => playback.seekTo(positionSec));

    expect(nativeAudio.players).toMatchObject([{ uri, currentTime, playing: status.isPlaying }]);
    expect(statuses.at(-1)).toEqual(status);
  },
);

test('a seek after the end stays paused', async () => {
  const playback = await loadRecording(['a.wav']);

  await runActions(playback.play, createPlaybackStep(4), () => playback.seekTo(1));

  expect(statuses.at(-1)).toEqual({ isPlaying: false, positionSec: 1 });
  expect(nativeAudio.getPlayingPlayer()).toBeUndefined();
});

test('rapid seeks load only the last position', async () => {
  const playback = await loadRecording();
  const loadSpy = jest.spyOn(nativeAudio, 'getDurationSec');

  await runActions(() => [1, 9, 2, 8].forEach((positionSec) => playback.seekTo(positionSec)));

  expect(loadSpy.mock.calls).toEqual([['b.wav']]);
  expect(statuses.at(-1)).toEqual({ isPlaying: false, positionSec: 8 });
});

test('a pause by the system is reported', async () => {
  const playback = await loadRecording();

  await runActions(playback.play, () => nativeAudio.getPlayingPlayer().pause());

  expect(statuses.at(-1).isPlaying).toBe(false);
});

test('a part that becomes unreadable pauses playback', async () => {
  const playback = await loadRecording();
  await runActions(playback.play);
  nativeAudio.getDurationSec = () => undefined;

  await runActions(createPlaybackStep(4));

  expect(statuses.at(-1)).toEqual({ isPlaying: false, positionSec: 4 });
});

test.each([0, 1, 2, 3, 4, 6, 10, 30])(
  'release %i microtasks after play leaves no player and reports nothing more',
  async (microtaskCount) => {
    const playback = await loadRecording();
    playback.play();
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
    const statusCount = statuses.length;

    await runActions(playback.release, playback.play, playback.release);

    expect(nativeAudio.players).toEqual([]);
    expect(statuses).toHaveLength(statusCount);
  },
);

test.each([[['a.wav', 'missing.wav']], [['empty.wav']], [[]]])('%j is rejected', async (uris) => {
  await expect(loadRecording(uris)).rejects.toThrow(/uri/);

  expect(nativeAudio.players).toEqual([]);
});

test('a file that never loads is rejected after a timeout', async () => {
  nativeAudio.respondsToLoad = false;

  const error = loadRecording().catch((rejection) => rejection);
  await jest.advanceTimersByTimeAsync(5_000);

  expect((await error).message).toMatch(/a\.wav: timeout/);
});
