import type { TipRule } from './types';

/** Together these match every difference. They apply when no rule of the language does. */
export const GENERAL_RULES: readonly TipRule[] = [
  {
    id: 'differentSound',
    contrast: /^.+>.+$/,
    message: 'Nearly! Listen again, and copy the marked sound.',
  },
  {
    id: 'droppedSound',
    contrast: />$/,
    message: 'The marked sound went missing. Say the word slowly to fit it in.',
  },
  {
    id: 'extraSound',
    contrast: /^>/,
    message: 'An extra sound slipped in next to the marked one. Listen again.',
  },
];
