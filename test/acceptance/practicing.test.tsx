import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { createAudioSession } from '../../app/services/audio-session/createAudioSession';
import { createDeviceRecognizer } from '../../app/services/speech-recognizer/createDeviceRecognizer';
import { createDeviceSynthesizer } from '../../app/services/speech-synthesizer/createDeviceSynthesizer';
import { countRows } from '../harness/databaseQueries';
import {
  emitBoundary,
  finishUtterance,
  getAccuracyHeading,
  getMarkedWords,
  getSpokenTexts,
  openPassage,
  openPhotoPassage,
} from '../harness/practiceHelpers';
import { advanceTime } from '../harness/renderApp';
import { reopenApp } from '../harness/reopenApp';
import { longPressButton, pressControl, sayWords } from '../harness/userActions';
import { nativeSynthesizer } from '../native/expoSpeech';
import { nativeRecognizer } from '../native/expoSpeechRecognition';

jest.mock('expo-speech', () => require('../native/expoSpeech'));
jest.mock('expo-speech-recognition', () => require('../native/expoSpeechRecognition'));

const FIRST_TEN_WORDS = 'Every morning our baker opens his little shop before sunrise';
const TWENTY_WORDS = `${FIRST_TEN_WORDS}. Hungry children wait outside because they love warm brown bread.`;
const PAGE_TEXT = 'The cat sat on the mat. A dog ran home.\nBirds sang all day.';

test('highlights each word in order as the voice says it', async () => {
  const device = await openPassage();
  const highlightedWords = [];

  await pressControl('Play');
  for (const charIndex of [0, 4, 8]) {
    await emitBoundary(device, charIndex);
    highlightedWords.push(getMarkedWords('being spoken'));
  }

  expect(highlightedWords).toEqual(['The', 'cat', 'sat']);
});

test('stops the audio and the highlight on Pause', async () => {
  const device = await openPassage();
  await pressControl('Play');
  await emitBoundary(device, 4);

  await pressControl('Pause');
  await advanceTime(0, () => device.synthesizer.utterances[0].onWordBoundary(8));

  expect(device.synthesizer.activeUtterance).toBeNull();
  expect(getMarkedWords('being spoken')).toBe('cat');
});

test('turns 10 of 20 words green and scores them 50.0%', async () => {
  const device = await openPassage({ text: TWENTY_WORDS });

  await pressControl('Read');
  await sayWords(device, FIRST_TEN_WORDS);
  const correctWords = getMarkedWords('correct');
  await pressControl('Stop');

  expect(correctWords).toBe(FIRST_TEN_WORDS);
  expect(getAccuracyHeading('50.0%')).toBeOnTheScreen();
});

test('discards a silent session and leaves the counter unchanged', async () => {
  const device = await openPassage();

  await pressControl('Read');
  await advanceTime(15_000);
  await pressControl('Stop');

  expect(screen.getByText(/No session was used/)).toBeOnTheScreen();
  expect(screen.getByText(/5 of 5 left this week/)).toBeOnTheScreen();
  expect(countRows(device, 'sessions')).toBe(0);
});

test('shows the IPA, part of speech and definition of a word from the bundled dictionary', async () => {
  await openPassage();

  await pressControl('cat');

  expect(await screen.findByText(/^\/ˈ?kæt\/$/)).toBeOnTheScreen();
  expect(screen.getByText('noun')).toBeOnTheScreen();
  expect(screen.getAllByText(/animal|pet/)[0]).toBeOnTheScreen();
});

test('speaks only the sentence that is tapped on a photo', async () => {
  const device = await openPhotoPassage([PAGE_TEXT]);

  await pressControl('A dog ran home.');
  await finishUtterance(device);

  expect(getSpokenTexts(device)).toEqual(['A dog ran home.']);
});

test('listens only for the sentence that is tapped on a photo', async () => {
  const device = await openPhotoPassage([PAGE_TEXT]);
  await pressControl('A dog ran home.');

  await pressControl('Read');
  await sayWords(device, 'the cat sat on the mat a dog ran');
  await pressControl('Stop');

  expect(getAccuracyHeading('75.0%')).toBeOnTheScreen();
});

describe('with the device adapters', () => {
  function emitPartial(transcript) {
    return advanceTime(0, () => nativeRecognizer.emitPartial(transcript));
  }

  beforeEach(async () => {
    nativeRecognizer.reset();
    nativeSynthesizer.reset();
    const audioSession = createAudioSession();
    await openPassage({}, (device) => {
      device.recognizer = createDeviceRecognizer(audioSession);
      device.synthesizer = createDeviceSynthesizer(audioSession);
    });
    await pressControl('Read');
  });

  async function emitModelVoiceEcho() {
    await emitPartial('the');
    await longPressButton('cat, next');
    await emitPartial('the cat');
    await advanceTime(2_000, () => nativeSynthesizer.finishUtterance());
  }

  test("never scores the app's own voice, even when a later result repeats it", async () => {
    await emitModelVoiceEcho();

    await emitPartial('the cat');

    expect(nativeSynthesizer.utterances.map(({ text }) => text)).toEqual(['cat']);
    expect(getMarkedWords('correct')).toBe('The');
  });

  test('scores the word when the learner says it after the voice', async () => {
    await emitModelVoiceEcho();

    await emitPartial('the cat cat');

    expect(getMarkedWords('correct')).toBe('The cat');
  });

  test('turns words green when haptics fail', async () => {
    selectionAsync.mockRejectedValueOnce(new Error('Haptics are suppressed.'));

    await emitPartial('the cat');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
    expect(getMarkedWords('correct')).toBe('The cat');
  });

  test('ends the session and closes the microphone when the app goes to the background', async () => {
    await emitPartial('the cat sat');

    await reopenApp();

    expect(getAccuracyHeading('30.0%')).toBeOnTheScreen();
    expect(nativeRecognizer.isMicrophoneOpen).toBe(false);
  });
});
