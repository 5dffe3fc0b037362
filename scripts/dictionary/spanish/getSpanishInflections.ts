import { getConjugation, validTenses } from 'spanish-verbs';

import type { DictionaryEntry } from '../../../app/domain/dictionary/types';
import { parseWordTable } from '../parseWordTable';
import type { Hunspell } from './readHunspell';

/** The spelling dictionary lists these verbs form by form; spanish-verbs conjugates them well. */
const SUPPLETIVE_VERBS = new Set(['ser', 'ir', 'estar', 'haber', 'dar', 'poder']);
const SIMPLE_TENSES = validTenses.filter((tense) => !/_(?:PLU)?PERFECT$/.test(tense));
const PERSONS = [0, 1, 2, 3, 4, 5] as const;
const REGULAR_VERB_FLAGS = 'RE';

/** Forms that neither source derives. */
const IRREGULAR_FORMS = parseWordTable(`
  ser sé sed siendo, ir ve id yendo, estar estad estando, haber ha habiendo, dar dad dando,
  poder pudiendo, decir di, hacer haz, poner pon, salir sal, tener ten, venir ven,
  jugar juego juegas juega juegan juegue juegues jueguen,
  soler suelo sueles suele suelen suela suelas suelan solemos soléis,
  andar anduve anduviste anduvo anduvimos anduvisteis anduvieron anduviera anduvieras anduvieran,
  bueno buen, malo mal, grande gran, primero primer, tercero tercer, santo san`);
const IRREGULAR_PARTICIPLES: readonly [RegExp, string][] = [
  [/(?<=a|cu)brir$/, 'bierto'],
  [/scribir$/, 'scrito'],
  [/olver$/, 'uelto'],
  [/poner$/, 'puesto'],
  [/(?<=h|f)acer$/, 'echo'],
  [/(?<!ben|mal)decir$/, 'dicho'],
  [/(?<=^|^pre|^entre)ver$/, 'visto'],
  [/morir$/, 'muerto'],
  [/romper$/, 'roto'],
  [/freír$/, 'frito'],
  [/imprimir$/, 'impreso'],
];
/** Flags of the spelling dictionary. */
const GENDER_FLAG = 'G';
const PLURAL_FLAG = 'S';
const PARTICIPLE_FLAG = 'D';

function getParticiples(verb: string, hunspell: Hunspell): string[] {
  const rule = IRREGULAR_PARTICIPLES.find(([pattern]) => pattern.test(verb));
  if (!rule) return hunspell.applySuffixes(verb, PARTICIPLE_FLAG);
  const participle = verb.replace(...rule);
  return [participle, ...hunspell.applySuffixes(participle, GENDER_FLAG + PLURAL_FLAG)];
}

function conjugateVerb(verb: string, hunspell: Hunspell): string[] {
  if (SUPPLETIVE_VERBS.has(verb)) {
    return SIMPLE_TENSES.flatMap((tense) =>
      PERSONS.map((person) => getConjugation(verb, tense, person)),
    );
  }
  const flags = hunspell.getFlags(verb).replace(/[^REIX]/g, '');
  return hunspell.applySuffixes(verb, flags || REGULAR_VERB_FLAGS);
}

/** A plural moves the written accent: joven, jóvenes; examen, exámenes. */
function getPlurals(word: string, hunspell: Hunspell): string[] {
  const shiftedPlural = word.replace(/([aeiou])([^aeiouáéíóú]+en)$/, '$1\u0301$2es').normalize();
  const plurals = hunspell.applySuffixes(word, PLURAL_FLAG);
  return shiftedPlural === word ? plurals : [shiftedPlural, ...plurals];
}

export function getSpanishInflections(entry: DictionaryEntry, hunspell: Hunspell): string[] {
  const { headword, partOfSpeech } = entry;
  const irregularForms = IRREGULAR_FORMS.get(headword) ?? [];
  const isVerb = partOfSpeech === 'verb' || partOfSpeech === 'auxiliary';
  if (isVerb && headword.endsWith('r')) {
    const participles = getParticiples(headword, hunspell);
    return [...conjugateVerb(headword, hunspell), ...participles, ...irregularForms];
  }

  const flags = hunspell.getFlags(headword);
  const isContentWord = partOfSpeech === 'noun' || partOfSpeech === 'adjective';
  const isFunctionWord = ['determiner', 'pronoun', 'number'].includes(partOfSpeech);
  if (!isContentWord && !(isFunctionWord && headword.length > 3)) return [];
  const hasFeminine =
    flags.includes(GENDER_FLAG) || (partOfSpeech === 'adjective' && headword.endsWith('o'));
  return [
    ...(isContentWord || flags.includes(PLURAL_FLAG) ? getPlurals(headword, hunspell) : []),
    ...(hasFeminine ? hunspell.applySuffixes(headword, GENDER_FLAG) : []),
    ...(partOfSpeech === 'noun' ? [] : irregularForms),
  ];
}
