import type { LanguageTips } from './types';

/** A tone counts as a sound, and the neutral tone has no letters. */
export const CHINESE_TIPS: LanguageTips = {
  soundPattern: /[˥˦˧˨˩]+|(?:ʈʂ|tɕ|ts|[^ ])ʰ?/g,
  rules: [
    {
      id: 'aspirated',
      contrast: /^(.+)ʰ>\1$/,
      message: 'Add a big puff of air, enough to blow out a candle.',
    },
    {
      id: 'unaspirated',
      contrast: /^(.+)>\1ʰ$/,
      message: 'Say this sound gently, with no puff of air.',
    },
    {
      id: 'retroflex',
      contrast: /^(ʈʂʰ?|ʂ)ɨ?>(tsʰ?|s|tɕʰ?|ɕ)[ij]?$/,
      message: 'Curl the tip of your tongue up and back for zh, ch and sh.',
    },
    {
      id: 'dental',
      contrast: /^(tsʰ?|s)ɨ?>(ʈʂʰ?|ʂ|tɕʰ?|ɕ)[ij]?$/,
      message: 'Keep your tongue flat, just behind your teeth, for z, c and s.',
    },
    {
      id: 'palatal',
      contrast: /^(tɕʰ?|ɕ)[ij]?>(ʈʂʰ?|ʂ|tsʰ?|s)ɨ?$/,
      message: 'Smile, with the tip of your tongue down, for j, q and x.',
    },
    {
      id: 'firstTone',
      contrast: /^˥>[˥˦˧˨˩]*$/,
      message: 'First tone: keep your voice high and flat, like singing one note.',
    },
    {
      id: 'secondTone',
      contrast: /^˧˥>[˥˦˧˨˩]*$/,
      message: 'Second tone: let your voice rise, as if asking “What?”',
    },
    {
      id: 'thirdTone',
      contrast: /^˨˩˦>[˥˦˧˨˩]*$/,
      message: 'Third tone: let your voice dip low, then come back up.',
    },
    {
      id: 'fourthTone',
      contrast: /^˥˩>[˥˦˧˨˩]*$/,
      message: 'Fourth tone: start high and drop quickly, like a firm “No!”',
    },
    {
      id: 'neutralTone',
      contrast: /^>[˥˦˧˨˩]+$/,
      message: 'This part has no tone. Say it lightly and quickly.',
    },
    {
      id: 'roundedU',
      contrast: /^y>[ui]$/,
      message: 'Say ee, keep your tongue still and round your lips: ü.',
    },
    {
      id: 'ng',
      contrast: /^ŋ>n$/,
      message: 'Lift the back of your tongue, as at the end of “sing”: ng.',
    },
    {
      id: 'n',
      contrast: /^n>[ŋl]$/,
      message: 'Press the tip of your tongue behind your top teeth and hum: n.',
    },
  ],
};
