import { groupValues } from '../../utils/groupValues';
import {
  createDeinflectionRules,
  type DeinflectionRule,
  type FormClass,
} from './deinflectionRules';

export interface BaseForm {
  spelling: string;
  /** The class that the headword must have. Null for the printed form itself. */
  formClass: FormClass | null;
  /** The number of inflections that were undone. */
  depth: number;
}

const MAX_DEPTH = 5;
let rulesByLastKana: Map<string, DeinflectionRule[]> | undefined;

/** The index is built on first use, so that it costs nothing at launch. */
function findRules(lastKana: string): DeinflectionRule[] {
  rulesByLastKana ??= groupValues(
    createDeinflectionRules().map((rule) => [rule.inflected.slice(-1), rule]),
  );
  return rulesByLastKana.get(lastKana) ?? [];
}

function undoOneInflection({ spelling, formClass, depth }: BaseForm): BaseForm[] {
  return [...findRules(spelling.slice(-1)), ...findRules('')]
    .filter((rule) => formClass === null || formClass === rule.inflectedClass)
    .filter((rule) => spelling.endsWith(rule.inflected))
    .map((rule) => ({
      spelling: spelling.slice(0, spelling.length - rule.inflected.length) + rule.base,
      formClass: rule.baseClass,
      depth: depth + 1,
    }))
    .filter((form) => form.spelling.length > 1 || form.formClass === 'copula');
}

/** Returns `word` and each form that it might inflect, the nearest first. Most are not words. */
export function deinflectWord(word: string): BaseForm[] {
  const forms: BaseForm[] = [{ spelling: word, formClass: null, depth: 0 }];
  // The loop also visits the forms that it appends.
  for (const form of forms) {
    if (form.depth < MAX_DEPTH) forms.push(...undoOneInflection(form));
  }
  return forms.filter((form) => form.formClass !== 'polite' || form.spelling === 'ます');
}
