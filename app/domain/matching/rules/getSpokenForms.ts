import { spellFraction } from '../numbers/spellFraction';
import { NUMERAL_SOURCE, spellNumeral } from '../numbers/spellNumeral';
import { spellPrice, spellPriceScale } from '../numbers/spellPrice';
import { combinePhrases } from './combinePhrases';
import type { ContextRule, LanguageRules, SpokenForm, TokenContext } from './types';

/** Splits "35mm" and "3개" into a numeral and a word, and "km를" into two words. */
const PART_PATTERN = new RegExp(`${NUMERAL_SOURCE}|[가-힣]+|[^\\d가-힣]+`, 'g');
/** The rest of a number whose thousands are separated by spaces: "10 000". */
const DIGIT_GROUPS_PATTERN = /^(?: \d{3})+(?!\d)/;
const MINUS_SIGN_PATTERN = /(?:^|[^\da-z])[-−]$/;
const DIGIT_PATTERN = /\d/;

function createTokenForm(words: string): SpokenForm {
  return { words, extraLength: 0 };
}

function applyContextRules(
  rules: readonly ContextRule[],
  { before, text, after }: TokenContext,
  phrases: readonly string[],
): SpokenForm[] {
  const forms: SpokenForm[] = [];
  for (const rule of rules) {
    const match = (rule.after ?? /^/).exec(after);
    if (!match || rule.before?.test(before) === false || rule.text?.test(text) === false) continue;
    for (const template of rule.templates) {
      const filledTemplate = template.replace('$1', match[1] ?? '');
      for (const phrase of phrases) {
        forms.push({ words: filledTemplate.replace('#', phrase), extraLength: match[0].length });
      }
    }
  }
  return forms;
}

function expandParts(rules: LanguageRules, { before, text, after }: TokenContext): string[] {
  const parts = Array.from(text.matchAll(PART_PATTERN), ({ 0: part, index }) => {
    const context = {
      before: before + text.slice(0, index),
      text: part,
      after: text.slice(index + part.length) + after,
    };
    return DIGIT_PATTERN.test(part)
      ? spellNumeral(rules.numbers, context)
      : [part, ...rules.expandWord(context)];
  });
  return combinePhrases(...parts);
}

function getNumberForms(rules: LanguageRules, context: TokenContext): SpokenForm[] {
  const phrases = [...rules.expandWord(context), ...expandParts(rules, context)];
  if (MINUS_SIGN_PATTERN.test(context.before)) {
    phrases.push(...combinePhrases(rules.numbers.minusWords, phrases));
  }
  return [
    ...[...phrases, ...spellPrice(rules.numbers, context)].map(createTokenForm),
    ...applyContextRules(rules.numbers.symbolRules, context, phrases),
    ...applyContextRules(rules.contextRules, context, phrases),
    ...spellFraction(rules.numbers, context),
  ];
}

function getGroupedNumberForms(rules: LanguageRules, context: TokenContext): SpokenForm[] {
  const groups = /^\d{1,3}$/.test(context.text) && DIGIT_GROUPS_PATTERN.exec(context.after)?.[0];
  if (!groups) return [];
  const text = context.text + groups.replace(/ /g, '');
  const after = context.after.slice(groups.length);
  return getNumberForms(rules, { ...context, text, after }).map(({ words, extraLength }) => ({
    words,
    extraLength: groups.length + extraLength,
  }));
}

/** Returns the ways to say a token, other than as it is written. */
export function getSpokenForms(rules: LanguageRules, context: TokenContext): SpokenForm[] {
  if (DIGIT_PATTERN.test(context.text)) {
    return [...getNumberForms(rules, context), ...getGroupedNumberForms(rules, context)];
  }
  const isMixedScript = /[a-z][가-힣]/.test(context.text);
  const phrases = isMixedScript ? expandParts(rules, context) : rules.expandWord(context);
  return [
    ...[...phrases, ...spellPriceScale(rules.numbers, context)].map(createTokenForm),
    ...applyContextRules(rules.contextRules, context, [context.text, ...phrases]),
  ];
}
