import type { LanguageTips } from './types';

/** U+0348 marks a tense consonant. A plain one is voiced between vowels: ɡ, d, b, dʑ. */
export const KOREAN_TIPS: LanguageTips = {
  soundPattern: /(?:tɕ|dʑ|[^ ])(?:ʰ|\u0348)?/g,
  rules: [
    {
      id: 'tense',
      contrast: /^((.+)\u0348>\2ʰ?|k\u0348>ɡ|t\u0348>d|p\u0348>b|tɕ\u0348>dʑ)$/,
      message: 'Squeeze your throat and say it sharply, with no puff of air.',
    },
    {
      id: 'aspirated',
      contrast: /^((.+)ʰ>\2\u0348?|kʰ>ɡ|tʰ>d|pʰ>b|tɕʰ>dʑ)$/,
      message: 'Add a big puff of air, enough to blow out a candle.',
    },
    {
      id: 'plain',
      contrast: /^((.+)>\2|ɡ>k|d>t|b>p|dʑ>tɕ)(ʰ|\u0348)$/,
      message: 'Relax and say this sound softly, with no squeeze and no big puff.',
    },
    { id: 'eo', contrast: /^ʌ>o$/, message: 'Drop your jaw and do not round your lips: ㅓ.' },
    { id: 'o', contrast: /^o>[ʌu]$/, message: 'Make your lips round, like the letter o: ㅗ.' },
    { id: 'eu', contrast: /^ɯ>u$/, message: 'Pull your lips wide, as if showing your teeth: ㅡ.' },
    { id: 'u', contrast: /^u>[ɯo]$/, message: 'Push your lips forward into a tiny circle: ㅜ.' },
    {
      id: 'ng',
      contrast: /^ŋ>[nm]$/,
      message: 'Lift the back of your tongue, as at the end of “sing”: ng.',
    },
    {
      id: 'n',
      contrast: /^n>[ŋm]$/,
      message: 'Press the tip of your tongue behind your top teeth and hum: n.',
    },
  ],
};
