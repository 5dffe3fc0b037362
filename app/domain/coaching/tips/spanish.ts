import type { LanguageTips } from './types';

export const SPANISH_TIPS: LanguageTips = {
  soundPattern: /tʃ|[^ˈ ]/g,
  rules: [
    {
      id: 'trill',
      contrast: /^r>[ɾld]$/,
      message: 'Let the tip of your tongue flutter, like a purring cat: rrr.',
    },
    {
      id: 'tap',
      contrast: /^ɾ>[rld]$/,
      message: 'Tap your tongue just once behind your top teeth: a quick r.',
    },
    {
      id: 'palatalN',
      contrast: /^ɲ>(n[ji]?|ʝ)$/,
      message: 'Press the middle of your tongue up and say ny, as in “canyon”.',
    },
    {
      id: 'plainN',
      contrast: /^n[ji]?>ɲ$/,
      message: 'Use just the tip of your tongue, behind your top teeth: n.',
    },
    {
      id: 'l',
      contrast: /^l>[ɾrʝ]$/,
      message: 'Hold the tip of your tongue behind your top teeth: lll.',
    },
    { id: 'y', contrast: /^ʝ>l[ji]?$/, message: 'Say this sound like the y in “yes”.' },
    {
      id: 'jota',
      contrast: /^x>[kɡ]?$/,
      message: 'Blow from the back of your mouth, like a strong h.',
    },
    {
      id: 'castilianZ',
      contrast: /^θ>s$/,
      message: 'In Spain, this is said with the tongue between the teeth: th.',
    },
  ],
};
