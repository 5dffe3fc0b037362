import type { LanguageTips } from './types';

/** Endings outrank vowels, as the US vowel varies within a word family: dɔːɡ, dɑːɡz. */
export const ENGLISH_TIPS: LanguageTips = {
  soundPattern: /tʃ|dʒ|[aeɔ]ɪ|[aoə]ʊ|[ɪeʊ]ə|[^ˈˌ ]ː?/g,
  rules: [
    {
      id: 'voicelessTh',
      contrast: /^θ>[tsfdð]$/,
      message: 'Put your tongue between your teeth and blow gently: th.',
    },
    {
      id: 'voicedTh',
      contrast: /^ð>[dzvθ]$/,
      message: 'Put your tongue between your teeth and buzz: th, as in “this”.',
    },
    {
      id: 'tongueBehindTeeth',
      contrast: /^[tdsz]>[θð]$/,
      message: 'Keep your tongue behind your teeth. This sound is not th.',
    },
    {
      id: 'f',
      contrast: /^f>[θpv]$/,
      message: 'Rest your top teeth on your bottom lip and blow: fff.',
    },
    {
      id: 'r',
      contrast: /^r>[lw]$/,
      message: 'Pull your tongue back, and do not let it touch the top of your mouth: rrr.',
    },
    {
      id: 'l',
      contrast: /^l>[rwn]$/,
      message: 'Press the tip of your tongue just behind your top teeth: lll.',
    },
    {
      id: 'v',
      contrast: /^v>[wbfð]$/,
      message: 'Rest your top teeth on your bottom lip and buzz: vvv.',
    },
    {
      id: 'w',
      contrast: /^w>[vbr]$/,
      message: 'Make your lips small and round, away from your teeth: w.',
    },
    {
      id: 'b',
      contrast: /^b>[vwp]$/,
      message: 'Close both lips, then pop them open with your voice on: b.',
    },
    {
      id: 'droppedS',
      contrast: /^[ɪə]?[sz]>$/,
      isWordFinal: true,
      message: 'Say the word right to its end, and finish with the s sound.',
    },
    {
      id: 'droppedEd',
      contrast: /^[ɪə]d>$/,
      isWordFinal: true,
      message: 'The -ed is an extra beat here, as in “want-ed”.',
    },
    {
      id: 'droppedT',
      contrast: /^t>$/,
      isWordFinal: true,
      message: 'Say the word right to its end, and finish with a quick t.',
    },
    {
      id: 'droppedD',
      contrast: /^d>$/,
      isWordFinal: true,
      message: 'Say the word right to its end, and finish with a quick d.',
    },
    {
      id: 'extraS',
      contrast: /^>[ɪə]?[sz]$/,
      isWordFinal: true,
      message: 'Stop after the marked sound. There is no extra s at the end.',
    },
    {
      id: 'extraEd',
      contrast: /^>([ɪə]?d|t)$/,
      isWordFinal: true,
      message: 'Stop after the marked sound. There is no extra t or d at the end.',
    },
    {
      id: 'teenEnding',
      contrast: /^iːn>i$/,
      isWordFinal: true,
      message: 'Make the end long and strong, and finish with n, as in “thir-TEEN”.',
    },
    {
      id: 'tyEnding',
      contrast: /^i>iːn$/,
      isWordFinal: true,
      message: 'Keep the end short and light, with no n, as in “THIR-ty”.',
    },
    {
      id: 'longE',
      contrast: /^iː?>ɪ$/,
      message: 'Smile and make the sound long: ee, as in “sheep”.',
    },
    {
      id: 'shortI',
      contrast: /^ɪ>iː?$/,
      message: 'Relax your mouth and keep the sound short: i, as in “ship”.',
    },
    {
      id: 'longOo',
      contrast: /^uː>ʊ$/,
      message: 'Push your lips forward and make the sound long: oo, as in “moon”.',
    },
    {
      id: 'shortOo',
      contrast: /^ʊ>uː$/,
      message: 'Relax your lips and keep the sound short: oo, as in “book”.',
    },
    {
      id: 'longAh',
      contrast: /^ɑːr?>([æʌ]|ɔː)$/,
      message: 'Open your mouth wide and make the sound long: ah.',
    },
    {
      id: 'shortA',
      contrast: /^æ>(ɑːr?|[eʌ])$/,
      message: 'Drop your jaw and keep the sound short: a, as in “cat”.',
    },
    {
      id: 'shortU',
      contrast: /^ʌ>(ɑːr?|[æɒ])$/,
      message: 'Relax your mouth and keep the sound short: u, as in “cup”.',
    },
    {
      id: 'longAw',
      contrast: /^ɔːr?>(ɒ|ɑː)$/,
      message: 'Round your lips and make the sound long: aw, as in “saw”.',
    },
    {
      id: 'shortO',
      contrast: /^(ɒ>ɔː|ɑː>ɔːr)$/,
      message: 'Open your mouth and keep the sound short: o, as in “hot”.',
    },
    {
      id: 'longAy',
      contrast: /^eɪ>e$/,
      message: 'Make the sound long and finish with a smile: ay, as in “day”.',
    },
    {
      id: 'shortE',
      contrast: /^e>(eɪ|æ)$/,
      message: 'Open your mouth a little and keep the sound short: e, as in “bed”.',
    },
    { id: 'sh', contrast: /^ʃ>(s|tʃ)$/, message: 'Push your lips forward and blow softly: shh.' },
    { id: 'ch', contrast: /^tʃ>ʃ$/, message: 'Start with a little t, like a sneeze: ch.' },
    { id: 's', contrast: /^s>[ʃz]$/, message: 'Smile and hiss like a snake: sss.' },
    {
      id: 'h',
      contrast: /^h>$/,
      message: 'Breathe out first, as if you were warming your hands: h.',
    },
  ],
};
