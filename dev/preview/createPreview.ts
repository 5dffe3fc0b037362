import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { z } from 'zod';

import { openDeviceConnection } from '../../app/services/database/openDeviceConnection';
import type { SqlConnection } from '../../app/services/database/SqlConnection';
import { createDictionary } from '../../app/services/dictionary/createDictionary';
import { getDictionaryAsset } from '../../app/services/dictionary/getDictionaryAsset';
import type { Services } from '../../app/services/Services';
import samplePageAsset from '../assets/sample-page.jpg';
import { loadSampleData } from '../loadSampleData';
import { createStandIns } from '../stand-ins/createStandIns';
import { FakeFileStorage } from '../stand-ins/FakeFileStorage';
import { applyOptions } from './applyOptions';
import { DEFAULT_PREVIEW_OPTIONS } from './previewOptions';
import { simulateReader } from './simulateReader';
import { simulateVoice } from './simulateVoice';

const FILES_KEY = 'previewFiles';
const OCR_DELAY_MS = 700;

/** The files survive a reload, as the database does. */
function createFileStorage(): FakeFileStorage {
  const entries = z
    .array(z.tuple([z.string(), z.string()]))
    .parse(JSON.parse(localStorage.getItem(FILES_KEY) ?? '[]'));
  const fileStorage = new FakeFileStorage(entries);
  fileStorage.onChange = () =>
    localStorage.setItem(FILES_KEY, JSON.stringify([...fileStorage.urisByPath]));
  return fileStorage;
}

async function fetchDictionaryAsset(assetName: string): Promise<string> {
  const response = await fetch(getDictionaryAsset(assetName).uri);
  return response.text();
}

async function openConnection(isFull: () => boolean): Promise<SqlConnection> {
  const connection = await openDeviceConnection();
  return {
    execAsync: (script) => connection.execAsync(script),
    getAllAsync: (statement, parameters) =>
      isFull() && /^(INSERT|REPLACE|UPDATE)/.test(statement)
        ? Promise.reject(new Error('database or disk is full'))
        : connection.getAllAsync(statement, parameters),
  };
}

/** Returns the browser's services, and publishes their controls as `window.readlarkPreview`. */
export function createPreview(): Services {
  const clock = { getNow: () => new Date() };
  const standIns = createStandIns(
    clock,
    createFileStorage(),
    Asset.fromModule(samplePageAsset).uri,
  );
  const { fileStorage, ocr, recognizer, synthesizer } = standIns;
  let options = DEFAULT_PREVIEW_OPTIONS;

  applyOptions(standIns, options);
  ocr.delayMs = OCR_DELAY_MS;
  recognizer.onStart = () => simulateReader(recognizer, () => options.reading);
  synthesizer.onSpeak = (utterance) =>
    simulateVoice(synthesizer, utterance, options.voice !== 'withoutBoundaries');

  const services = {
    ...standIns,
    clock,
    dictionary: createDictionary(fetchDictionaryAsset),
    keyValueStorage: AsyncStorage,
    openConnection: () => openConnection(() => fileStorage.isFull),
  };
  window.readlarkPreview = {
    setOptions: (changes) => {
      options = { ...options, ...changes };
      applyOptions(standIns, options);
      // The app reads permissions again on returning to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    sayWords: (words, isFinal = true) => {
      recognizer.emitEvent({ type: 'level', level: 0.8 });
      recognizer.emitTranscript(words, isFinal);
    },
    loadSampleData: () => loadSampleData(services),
  };
  return services;
}
