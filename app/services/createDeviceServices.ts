import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceAudioPlayer } from './audio-player/createDeviceAudioPlayer';
import { createAudioSession } from './audio-session/createAudioSession';
import type { Billing } from './billing/Billing';
import { openDeviceConnection } from './database/openDeviceConnection';
import { createDictionary } from './dictionary/createDictionary';
import { readDeviceAsset } from './dictionary/readDeviceAsset';
import { createDeviceFileStorage } from './file-storage/createDeviceFileStorage';
import { createDeviceImageSource } from './image-source/createDeviceImageSource';
import { createDeviceOcr } from './ocr/createDeviceOcr';
import { createDevicePdfRenderer } from './pdf-renderer/createDevicePdfRenderer';
import type { Services } from './Services';
import { createDeviceRecognizer } from './speech-recognizer/createDeviceRecognizer';
import { createDeviceSynthesizer } from './speech-synthesizer/createDeviceSynthesizer';

export function createDeviceServices(billing: Billing): Services {
  const audioSession = createAudioSession();
  return {
    audioPlayer: createDeviceAudioPlayer(audioSession),
    billing,
    clock: { getNow: () => new Date() },
    dictionary: createDictionary(readDeviceAsset),
    fileStorage: createDeviceFileStorage(),
    imageSource: createDeviceImageSource(),
    keyValueStorage: AsyncStorage,
    ocr: createDeviceOcr(),
    openConnection: openDeviceConnection,
    pdfRenderer: createDevicePdfRenderer(),
    recognizer: createDeviceRecognizer(audioSession),
    synthesizer: createDeviceSynthesizer(audioSession),
  };
}
