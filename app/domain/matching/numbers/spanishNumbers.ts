import { toCardinal, toOrdinal } from 'n2words/es-ES';

import { combinePhrases } from '../rules/combinePhrases';
import type { TokenContext } from '../rules/types';
import { createOperatorRules } from './createOperatorRules';
import type { NumberRules } from './types';

function spellInteger(value: number, { after }: TokenContext): string[] {
  // "Uno" is shortened before a noun or a scale word: "veintiún años", "veintiún mil".
  const masculine = toCardinal(value).replace(/uno (?=mil)/g, 'un ');
  const feminine = toCardinal(value, { gender: 'feminine' }).replace(/cienta\b/, 'ciento');
  const phrases = [masculine, masculine.replace(/uno$/, 'un'), feminine];
  if (value === 1 && after.startsWith(' de ')) phrases.push('primero');
  return [...new Set(phrases)];
}

function spellTime(hour: number, minute: number): string[] {
  const spellHour = (value: number): string => toCardinal(value, { gender: 'feminine' });
  const hours = [...new Set([spellHour(hour), spellHour(hour % 12 || 12)])];
  if (minute === 0) return combinePhrases(hours, ['', 'en punto', 'horas']);
  const minutes = [toCardinal(minute), `y ${toCardinal(minute)}`];
  if (minute === 15) minutes.push('y cuarto');
  if (minute === 30) minutes.push('y media');
  const phrases = combinePhrases(hours, minutes);
  if (minute <= 30) return phrases;
  const remainder = minute === 45 ? 'cuarto' : toCardinal(60 - minute);
  return [...phrases, `${spellHour((hour % 12) + 1)} menos ${remainder}`];
}

export function spellOrdinal(value: number): string[] {
  const masculine = toOrdinal(value);
  const shortened = masculine.replace(/(primer|tercer)o$/, '$1');
  return [masculine, shortened, toOrdinal(value, { gender: 'feminine' })];
}

function spellFraction(numerator: number, denominator: number): string[] {
  const name = ['medio', 'tercio'][denominator - 2] ?? toOrdinal(denominator);
  if (numerator > 1) return [`${toCardinal(numerator)} ${name}s`];
  return denominator === 2 ? ['un medio', 'medio', 'media'] : [`un ${name}`];
}

export const SPANISH_NUMBERS: NumberRules = {
  spellInteger,
  spellTime,
  spellFraction,
  digitNames: ['cero uno dos tres cuatro cinco seis siete ocho nueve'.split(' ')],
  minusWords: ['menos'],
  decimalWords: ['coma', 'punto', 'con'],
  readsHundredthsAsPair: true,
  ratioWords: ['a'],
  currencyNames: {
    $: ['dólares', 'dólar', 'de dólares', 'pesos', 'peso'],
    '£': ['libras', 'libra'],
    '€': ['euros', 'euro', 'de euros'],
    '¥': ['yenes'],
  },
  priceTemplates: [
    '# $ ¢',
    '# $ con ¢',
    '# $ con ¢ céntimos',
    '# $ y ¢ céntimos',
    '# $ con ¢ centavos',
    '¢ céntimos',
    '¢ centavos',
  ],
  symbolRules: [
    ...createOperatorRules({
      '+': 'más',
      '−': 'menos',
      '×': 'por',
      '÷': 'entre|dividido por|dividido entre',
      '=': 'igual a|es igual a',
    }),
    { after: /^ ?%/, templates: ['# por ciento', '# por cien'] },
    { after: /^\.(?:[oa]|er)\b/, templates: ['#'] },
    { after: /^ ?°/, templates: ['# grados', '# grado'] },
    { after: /^[-–](?=\d)/, templates: ['# a', '# al'] },
  ],
};
