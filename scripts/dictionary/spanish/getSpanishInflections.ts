import { getConjugation, validTenses } from 'spanish-verbs';

import type { Replacement } from '../../../app/domain/dictionary/applyReplacements';
import { isVerb } from '../../../app/domain/dictionary/isVerb';
import type { DictionaryEntry } from '../../../app/domain/dictionary/types';
import { parseWordTable } from '../../../app/domain/dictionary/parseWordTable';
import type { Hunspell } from './readHunspell';

/** The spelling dictionary lists these verbs form by form; spanish-verbs conjugates them well. */
const SUPPLETIVE_VERBS = new Set(['ser', 'ir', 'estar', 'haber', 'dar', 'poder']);
const SIMPLE_TENSES = validTenses.filter((tense) => !/_(?:PLU)?PERFECT$/.test(tense));
const PERSONS = [0, 1, 2, 3, 4, 5] as const;

/** Forms that neither source derives. */
const IRREGULAR_FORMS = parseWordTable(`
  ser sé sed siendo, ir ve id yendo, estar estad estando, haber ha habiendo, dar dad dando,
  poder pudiendo, salir sal, ver vi vio ve ves, país países,
  decir di diré dirás dirá diremos diréis dirán diría dirías diríamos diríais dirían,
  oler huelo hueles huele huelen huela huelas huelan,
  jugar juego juegas juega juegan juegue juegues jueguen juguemos,
  soler suelo sueles suele suelen suela suelas suelan solemos soléis,
  andar ando andas anda andan ande andes anden andemos anduve anduviste anduvo anduvimos
  anduvisteis anduvieron anduviera anduvieras anduvieran,
  bueno buen, malo mal, grande gran, primero primer, tercero tercer`);
/** Short imperatives and preterites that a verb shares with its compounds: ten, mantén. */
const IRREGULAR_ENDINGS: readonly Replacement[] = [
  [/^(ten|pon|ven)[ei]r$/, '$1'],
  [/(?<=.[tv])en[ei]r$/, 'én'],
  [/(?<=.p)oner$/, 'ón'],
  [/(?<=[hf])acer$/, 'az'],
  [/(?<=[hf])acer$/, 'ice'],
  [/(?<=[hf])acer$/, 'izo'],
];
const IRREGULAR_PARTICIPLES: readonly Replacement[] = [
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
const UNSTRESSED_STEM_FLAG = 'R';
const REGULAR_VERB_FLAGS = 'RE';

function getParticiples(verb: string, hunspell: Hunspell): string[] {
  const rule = IRREGULAR_PARTICIPLES.find(([pattern]) => pattern.test(verb));
  if (!rule) return hunspell.applySuffixes(verb, PARTICIPLE_FLAG);
  const participle = verb.replace(...rule);
  return [participle, ...hunspell.applySuffixes(participle, GENDER_FLAG + PLURAL_FLAG)];
}

/** An unlisted verb is conjugated like its base (desaprobar, aprobar), or else as regular. */
function getVerbFlags(verb: string, hunspell: Hunspell): string {
  const listedFlags = [verb, verb.replace(/^(?:des|re|con)/, '')]
    .map((candidate) => hunspell.getFlags(candidate).replace(/[^REIX]/g, ''))
    .find((flags) => flags !== '');
  return listedFlags ?? (IRREGULAR_FORMS.has(verb) ? UNSTRESSED_STEM_FLAG : REGULAR_VERB_FLAGS);
}

function conjugateVerb(verb: string, hunspell: Hunspell): string[] {
  if (SUPPLETIVE_VERBS.has(verb)) {
    return SIMPLE_TENSES.flatMap((tense) =>
      PERSONS.map((person) => getConjugation(verb, tense, person)),
    );
  }
  return [
    ...hunspell.applySuffixes(verb, getVerbFlags(verb, hunspell)),
    ...IRREGULAR_ENDINGS.map((rule) => verb.replace(...rule)),
  ];
}

function getNominalForms(
  { headword, partOfSpeech }: DictionaryEntry,
  hunspell: Hunspell,
  nouns: ReadonlySet<string>,
): string[] {
  const flags = hunspell.getFlags(headword);
  const plurals = hunspell.applySuffixes(headword, PLURAL_FLAG);
  const feminines = hunspell.applySuffixes(headword, GENDER_FLAG);
  const hasGender = flags.includes(GENDER_FLAG);
  const isInflectedAdjective = partOfSpeech === 'adjective' && /(?:o|dor|és)$/.test(headword);
  switch (partOfSpeech) {
    case 'noun':
      // A feminine that is a noun of its own need not be related: sal, sala.
      return hasGender && !feminines.some((form) => nouns.has(form))
        ? [...plurals, ...feminines]
        : plurals;
    case 'adjective':
    case 'number':
      return hasGender || isInflectedAdjective ? [...plurals, ...feminines] : plurals;
    case 'determiner':
    case 'pronoun':
      return hasGender && headword.endsWith('o') ? [...plurals, ...feminines] : [];
    default:
      return [];
  }
}

/** `nouns` holds the glossary's noun headwords. */
export function getSpanishInflections(
  entry: DictionaryEntry,
  hunspell: Hunspell,
  nouns: ReadonlySet<string>,
): string[] {
  const { headword } = entry;
  const isInfinitive = /[aeií]r$/.test(headword);
  // The noun "ser" has none of the verb's irregular forms.
  const irregularForms =
    isInfinitive === isVerb(entry) ? (IRREGULAR_FORMS.get(headword) ?? []) : [];
  const forms =
    isInfinitive && isVerb(entry)
      ? [...conjugateVerb(headword, hunspell), ...getParticiples(headword, hunspell)]
      : getNominalForms(entry, hunspell, nouns);
  return [...forms, ...irregularForms];
}
