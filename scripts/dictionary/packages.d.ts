declare module '@echogarden/espeak-ng-emscripten' {
  interface EspeakWorker {
    set_voice: (voiceName: string) => void;
    /** Returns a pointer to a null-terminated UTF-8 string in `HEAPU8`. */
    convert_to_phonemes: (text: string, useIpa: boolean) => { ptr: number };
  }

  export default function createEspeakModule(): Promise<{
    eSpeakNGWorker: new () => EspeakWorker;
    HEAPU8: Uint8Array;
  }>;
}

declare module 'wink-lemmatizer' {
  const lemmatizer: Record<'noun' | 'verb' | 'adjective', (word: string) => string>;
  export default lemmatizer;
}
