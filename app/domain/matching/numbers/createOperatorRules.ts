import type { ContextRule } from '../rules/types';

/** Takes each operator's words, separated by "|", and returns the rules that read 3 + 2 = 5. */
export function createOperatorRules(
  words: Readonly<Record<'+' | '−' | '×' | '÷' | '=', string>>,
): ContextRule[] {
  return Object.entries(words).map(([operator, alternatives]) => ({
    // Recognisers write a hyphen for minus.
    after: new RegExp(String.raw`^ ?[${operator.replace('−', '−-')}] ?(?=\d)`),
    templates: alternatives.split('|').map((word) => `# ${word}`),
  }));
}
