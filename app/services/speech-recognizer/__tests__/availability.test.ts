import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeRecognizer,
  setAndroidApiLevel,
} from '../../../../test/native/expoSpeechRecognition';
import { advanceTime, createRecognizer, IS_IOS, startListening } from './recognizerHarness';

let recognizer;
beforeEach(() => {
  recognizer = createRecognizer();
});

async function getAvailability(language, accent = 'us') {
  const availability = recognizer.getAvailability(language, accent);
  await advanceTime(10_000);
  return availability;
}

test('a supported locale with no local model is unavailable, and only Android can download it', async () => {
  nativeRecognizer.installedLocales = ['en-US'];

  expect(await getAvailability('ko')).toEqual({ kind: 'unavailable', canDownload: !IS_IOS });
});

test('a locale with no local model never reaches the native module', async () => {
  nativeRecognizer.installedLocales = ['en-US'];

  const recognition = await startListening(recognizer, { locale: 'ko-KR' });

  expect(nativeModule.start).not.toHaveBeenCalled();
  expect(recognition.events).toEqual([{ type: 'ended', reason: 'unavailable', recordingUris: [] }]);
});

test('a model that was removed after the query ends the recognition as unavailable', async () => {
  await getAvailability('en');
  nativeRecognizer.installedLocales = [];

  const recognition = await startListening(recognizer);

  expect(recognition.getEndReasons()).toEqual(['unavailable']);
});

test('Traditional Chinese is no fallback for Simplified', async () => {
  nativeRecognizer.installedLocales = ['cmn-Hant-TW', 'en-US', 'ko-KR'];

  expect(await getAvailability('zh')).toMatchObject({ kind: 'unavailable' });
});

test('UK English falls back to US', async () => {
  nativeRecognizer.installedLocales = ['cmn-Hant-TW', 'en-US', 'ko-KR'];

  expect(await getAvailability('en', 'uk')).toEqual({
    kind: 'available',
    locale: 'en-US',
    isFallbackAccent: true,
  });
});

test('a rejected locale query is retried, and names no service package', async () => {
  nativeModule.getSupportedLocales.mockRejectedValueOnce(new Error('error_14'));

  expect(await getAvailability('en')).toMatchObject({ kind: 'available', locale: 'en-US' });
  expect(nativeModule.getSupportedLocales.mock.calls).toEqual([[{}], [{}]]);
});

test('a locale query that hangs times out, and the failure is not cached', async () => {
  const { getSupportedLocales } = nativeModule;
  nativeModule.getSupportedLocales = jest.fn(() => new Promise(() => {}));

  const firstAvailability = await getAvailability('en');
  nativeModule.getSupportedLocales = getSupportedLocales;
  const secondAvailability = await getAvailability('en');

  expect(firstAvailability).toEqual({ kind: 'unavailable', canDownload: false });
  expect(secondAvailability).toMatchObject({ kind: 'available' });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted', 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined', 'denied'],
  [{ granted: false, canAskAgain: false }, 'denied', 'denied'],
])('permission %j reads as %s, and as %s after a request', async (permission, before, after) => {
  nativeRecognizer.permission = permission;

  expect(await recognizer.getPermission()).toBe(before);
  expect(await recognizer.requestPermission()).toBe(after);
  expect(nativeModule.requestSpeechRecognizerPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['refused', false, IS_IOS ? 'denied' : 'granted'],
  ['restricted', true, 'granted'],
])(
  'with the microphone granted, a %s speech permission is reported',
  async (_name, restricted, expectedStatus) => {
    nativeModule.getSpeechRecognizerPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
      restricted,
    });

    expect(await recognizer.requestPermission()).toBe(expectedStatus);
  },
);

test('a granted permission is not requested again', async () => {
  await recognizer.requestPermission();

  expect(nativeModule.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
});

test('a permission call that rejects does not reject', async () => {
  nativeModule.getMicrophonePermissionsAsync.mockRejectedValue(new Error('No activity'));
  nativeModule.requestMicrophonePermissionsAsync.mockRejectedValue(new Error('No activity'));

  expect(await recognizer.getPermission()).toBe('undetermined');
  expect(await recognizer.requestPermission()).toBe('denied');
});

if (IS_IOS) {
  test('iOS cannot download a language', async () => {
    expect(await recognizer.downloadLanguage('ko', 'us')).toBe('failed');
  });
} else {
  test('below API 33 nothing is available and the native module is never started', async () => {
    setAndroidApiLevel(32);

    const availability = await getAvailability('en');
    const recognition = await startListening(recognizer);

    expect(availability).toEqual({ kind: 'unavailable', canDownload: false });
    expect(recognition.getEndReasons()).toEqual(['unavailable']);
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  test("a download uses the service's own tag, and the next query finds it", async () => {
    nativeRecognizer.installedLocales = [];

    expect(await recognizer.downloadLanguage('zh', 'us')).toBe('requested');
    expect(await getAvailability('zh')).toMatchObject({ kind: 'available', locale: 'cmn-Hans-CN' });
  });

  test('a refused download fails', async () => {
    nativeModule.androidTriggerOfflineModelDownload.mockRejectedValue(new Error('error_12'));

    expect(await recognizer.downloadLanguage('ko', 'us')).toBe('failed');
  });

  test('a slow download counts as requested', async () => {
    nativeModule.androidTriggerOfflineModelDownload.mockReturnValue(new Promise(() => {}));

    const outcome = recognizer.downloadLanguage('ko', 'us');
    await advanceTime(30_000);

    expect(await outcome).toBe('requested');
  });
}
