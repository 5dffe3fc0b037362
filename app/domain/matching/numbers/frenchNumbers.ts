import { toCardinal, toOrdinal } from 'n2words/fr-FR';

import { combinePhrases } from '../rules/combinePhrases';
import { createOperatorRules } from './createOperatorRules';
import type { NumberRules } from './types';

function spellFeminine(value: number): string {
  return toCardinal(value).replace(/\bun$/, 'une');
}

function spellInteger(value: number): string[] {
  const phrases = [toCardinal(value), spellFeminine(value)];
  if (value >= 1100 && value < 2000) {
    const remainder = value % 100 === 0 ? '' : toCardinal(value % 100);
    phrases.push(`${toCardinal(Math.floor(value / 100))} cent ${remainder}`);
  }
  return [...new Set(phrases)];
}

function spellHour(hour: number): string[] {
  const hours = [...new Set([hour, hour % 12 || 12])].map(
    (value) => `${spellFeminine(value)} ${value > 1 ? 'heures' : 'heure'}`,
  );
  if (hour % 12 === 0) hours.push(hour === 12 ? 'midi' : 'minuit');
  return hours;
}

function spellTime(hour: number, minute: number): string[] {
  if (minute === 0) return spellHour(hour);
  const minutes = [toCardinal(minute)];
  if (minute === 15) minutes.push('et quart');
  if (minute === 30) minutes.push('et demie', 'et demi');
  const phrases = combinePhrases(spellHour(hour), minutes);
  if (minute <= 30) return phrases;
  const remainder = minute === 45 ? 'le quart' : toCardinal(60 - minute);
  return [...phrases, ...combinePhrases(spellHour(hour + 1), [`moins ${remainder}`])];
}

function spellFraction(numerator: number, denominator: number): string[] {
  const name = ['demi', 'tiers', 'quart'][denominator - 2] ?? toOrdinal(denominator);
  const plural = numerator > 1 && denominator !== 3 ? 's' : '';
  return [`${toCardinal(numerator)} ${name}${plural}`];
}

export const FRENCH_NUMBERS: NumberRules = {
  spellInteger,
  spellTime,
  spellFraction,
  digitNames: ['zéro un deux trois quatre cinq six sept huit neuf'.split(' ')],
  minusWords: ['moins'],
  decimalWords: ['virgule', 'point'],
  ratioWords: ['à', 'sur', 'pour'],
  readsHundredthsAsPair: true,
  currencyNames: {
    $: ['dollars', 'dollar'],
    '£': ['livres', 'livre'],
    '€': ['euros', 'euro'],
    '¥': ['yens', 'yen'],
  },
  priceTemplates: ['# $ ¢', '# $ ¢ centimes', '# $ et ¢ centimes', '¢ centimes'],
  symbolRules: [
    ...createOperatorRules({
      '+': 'plus',
      '−': 'moins',
      '×': 'fois',
      '÷': 'divisé par',
      '=': 'égale|égal',
    }),
    { after: /^ ?%/, templates: ['# pour cent'] },
    { after: /^ ?°/, templates: ['# degrés', '# degré'] },
    { after: /^[-–](?=\d)/, templates: ['# à'] },
  ],
};
