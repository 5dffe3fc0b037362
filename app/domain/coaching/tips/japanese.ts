import type { LanguageTips } from './types';

/** A long vowel or a double consonant counts as one sound. */
export const JAPANESE_TIPS: LanguageTips = {
  soundPattern: /t?t[ɕs]|d?dʑ|([^aiɯeo ])\1?|[aiɯeo]ː?/g,
  rules: [
    {
      id: 'longVowel',
      contrast: /^(.)ː>\1$/,
      message: 'Hold this vowel for two beats instead of one.',
    },
    { id: 'shortVowel', contrast: /^(.)>\1ː$/, message: 'Keep this vowel short: just one beat.' },
    {
      id: 'doubleConsonant',
      contrast: /^(.)(\1.?)>\2$/,
      message: 'Wait for one beat on this sound before you let it go.',
    },
    {
      id: 'singleConsonant',
      contrast: /^((.).?)>\2\1$/,
      message: 'Go straight through this sound, with no little pause.',
    },
    {
      id: 'voiced',
      contrast: /^(ɡ>k|d>t|z>t?s|dʑ>t?ɕ|b>[phɸç])$/,
      message: 'Turn your voice on, so that your throat buzzes for this sound.',
    },
    {
      id: 'voiceless',
      contrast: /^(k>ɡ|t>d|t?s>z|t?ɕ>dʑ|[phɸç]>b)$/,
      message: 'Turn your voice off for this sound, like a whisper.',
    },
    {
      id: 'tsu',
      contrast: /^ts>(s|tɕ)$/,
      message: 'Start with a little t, like the end of “cats”: tsu.',
    },
    {
      id: 'tap',
      contrast: /^ɾ>[dn]$/,
      message: 'Flick your tongue once, very lightly, behind your top teeth.',
    },
    { id: 'moraicN', contrast: /^[ɴŋ]>$/, message: 'Hum the ん for one whole beat.' },
  ],
};
