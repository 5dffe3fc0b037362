import { Platform } from 'react-native';

export const textRecognitionModule = { recognizeText: jest.fn() };
export const backupExclusionModule = { excludeFromBackup: jest.fn() };

/** Returns the `expo` package with the modules in modules/ linked as on the current platform. */
export function createExpoMock() {
  const expo = jest.requireActual('expo');
  const localModules = {
    TextRecognition: textRecognitionModule,
    ...(Platform.OS === 'ios' && { BackupExclusion: backupExclusionModule }),
  };
  return {
    ...expo,
    requireNativeModule: (name) => localModules[name] ?? expo.requireNativeModule(name),
  };
}

/** Converts `[x, y]` pixels from the top left to what the current platform's recogniser returns. */
export function createNativeCorners(points: number[][], { width, height }) {
  return points.map(([x, y]) =>
    Platform.OS === 'ios' ? { x: x / width, y: 1 - y / height } : { x, y },
  );
}
