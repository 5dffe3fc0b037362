import type { LanguageTips } from './types';

/** U+0303 is the tilde that marks a nasal vowel. */
export const FRENCH_TIPS: LanguageTips = {
  soundPattern: /[^ ]\u0303?/g,
  rules: [
    {
      id: 'u',
      contrast: /^(y>[ui]|ɥ>w)$/,
      message: 'Say ee, keep your tongue still and round your lips: u, as in “tu”.',
    },
    {
      id: 'ou',
      contrast: /^(u>y|w>ɥ)$/,
      message: 'Pull your tongue back and round your lips: ou, as in “vous”.',
    },
    {
      id: 'nasalOn',
      contrast: /^ɔ\u0303>(.\u0303|[ɔo][nm]?)$/,
      message: 'Round your lips and send the sound through your nose: on, as in “bon”.',
    },
    {
      id: 'nasalAn',
      contrast: /^ɑ\u0303>(.\u0303|[aɑ][nm]?)$/,
      message: 'Open wide and send the sound through your nose: an, as in “maman”.',
    },
    {
      id: 'nasalIn',
      contrast: /^[ɛœ]\u0303>(.\u0303|[ɛeaiy][nm]?)$/,
      message: 'Smile and send the sound through your nose: in, as in “lapin”.',
    },
    {
      id: 'oralVowel',
      contrast: /^[aɑɔoɛeiy][nm]?>.\u0303$/,
      message: 'Let this vowel out through your mouth, not your nose.',
    },
    { id: 's', contrast: /^s>[zʃ]$/, message: 'Hiss like a snake, with your voice off: sss.' },
    { id: 'z', contrast: /^z>[sʒ]$/, message: 'Buzz like a bee, with your voice on: zzz.' },
    { id: 'ch', contrast: /^ʃ>[ʒs]$/, message: 'Push your lips forward and blow softly: shh.' },
    {
      id: 'j',
      contrast: /^ʒ>[ʃz]$/,
      message: 'Say shh with your voice on, like the middle of “treasure”.',
    },
    {
      id: 'r',
      contrast: /^ʁ>l?$/,
      message: 'Make this r at the back of your throat, like a gentle gargle.',
    },
    {
      id: 'eu',
      contrast: /^[øœ]>[eɛoɔuy]$/,
      message: 'Say eh, keep your tongue still and round your lips: eu, as in “deux”.',
    },
    {
      id: 'closeE',
      contrast: /^e>ɛ$/,
      message: 'Smile, with your mouth nearly closed: é, as in “bébé”.',
    },
    { id: 'openE', contrast: /^ɛ>e$/, message: 'Open your mouth a little wider: è, as in “mère”.' },
  ],
};
