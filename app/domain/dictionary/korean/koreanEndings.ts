import type { StemKind } from './koreanTables';

/** Returns a regular expression group that matches one of the space-separated `alternatives`. */
function createGroup(...alternatives: string[]): string {
  return `(?:${alternatives.join(' ').replace(/ /g, '|')})`;
}

const PARTICLE = createGroup(
  '이 가 은 는 을 를 의 에 엔 에서 에선 서 에게서? 에겐 한테서? 한텐 께서? 도 만 뿐 과 와 하고 이?랑',
  '으?로 으?론 으?로[서써] 부터 부턴 까지 까진 보다 보단 처럼 같이 만큼 마다 밖에 조차 마저 대로',
  '이?나 이?나마 이?든[지가]? 이?야 이?야말로 이?라도 커녕 에다가? 치고 더러 요 들',
);
const PARTICLES = `${PARTICLE}{0,3}`;
/** The particles that can follow a connective ending: 먹어서는, 먹고도. */
const FOCUS = '(?:는|도|만|야|부터|까지|들)?요?';
const NOUN_SUFFIX = '(?:님|씨|쯤|씩|째|끼리|짜리|네|적|용|별|간|당|여|어치|투성이)?들?';

/** What follows 다, 라, 자 or 냐 in reported speech. */
const QUOTATION = createGroup(
  `고${FOCUS} 는 는데요? 는군요? 던 던데요? 며 면 면서요? 니 니까요? 네요? 지요? 죠 잖아요? 기에 거나`,
  '구요? 더라 더군요? 곤 든가 든지 고요',
);
const DECLARATIVE = `(?:다${QUOTATION}?|대요?|단다?|답니[다까]|댔어요?)`;
const IMPERATIVE = `(?:라${QUOTATION}?|래요?|란다?|랍니다)`;
/** A dependent noun that is often printed without a space: 먹을거야, 먹는게. */
const DEPENDENT_NOUN = `(?:것${PARTICLES}|것이다|것입니[다까]|거(?:야|예요|에요|다|지|죠|니|냐|라고?)?|겁니[다까]|건|걸요?|게요?|건가요?|건데요?|듯이?|만큼|대로|뿐)`;
const AFTER_ADNOMINAL = `(?:데${PARTICLES}|데다가?|지${PARTICLES}|가요?|가[를에]|${DEPENDENT_NOUN})?`;
const AFTER_PROSPECTIVE = `(?:까요?|까봐|래요?|지${PARTICLES}|지라도|지언정|수록|텐데요?|테니까?|수[가도는]?|때${PARTICLES}|${DEPENDENT_NOUN})?`;
const AFTER_INFINITIVE = `(?:서${FOCUS}|선|서인지|도|야(?:만|지요?|죠|겠[가-힣]+)?|라|요|다가?|만)?`;

const CONSONANT_ENDING = createGroup(
  `${DECLARATIVE} 다가${FOCUS} 다간 다시피 고${FOCUS} 고[서자]${FOCUS} 곤 구요? 지${FOCUS} 지[가를] 진 질 죠`,
  `지만요? 지마(?:라|요|세요)? 게${FOCUS} 게끔 기${PARTICLES} 기(?:란|다|입니다|예요|야|였다) 긴 길 길래 도록 거나 거든요? 건 건만 거라`,
  `자${QUOTATION}? 자마자 잖[아니]요? 든[지가]? 듯이? 던${AFTER_ADNOMINAL} 더(?:니|라|라도|라고요?|라면|군요?|구나)`,
  '군요? 구나 구먼 소',
);
const NASAL_ENDING = createGroup(
  `는${AFTER_ADNOMINAL} 는${DECLARATIVE} 는(?:군요?|구나) 네요? 나요? 니 느?냐${QUOTATION}? 느라고? 느니`,
);
const LINKING_ENDING = createGroup(
  `면${FOCUS} 면서${FOCUS} 며 므로 러 려 려(?:고요?|는|는데|면|다가?|던|니|나|무나) 렴 리라 ${IMPERATIVE}`,
);
const FORMAL_ENDING = '(?:니다만?|니까|시다|시오)';
/** What follows a tense marker, 었 or 겠. */
const AFTER_TENSE = `(?:었)?(?:겠)?${createGroup(
  `${CONSONANT_ENDING} ${NASAL_ENDING} 습${FORMAL_ENDING} 어${AFTER_INFINITIVE} 으${LINKING_ENDING}`,
  `으니(?:까요?)? 으나 을${AFTER_PROSPECTIVE} 음${PARTICLES}`,
)}`;
const AFTER_PLAIN = `(?:${CONSONANT_ENDING}|겠${AFTER_TENSE})`;
const AFTER_HONORIFIC = createGroup(
  `니(?:까[요는]?)? 니깐 나 오 세요 셔${AFTER_INFINITIVE} 셨${AFTER_TENSE} 십${FORMAL_ENDING}`,
  `신(?:${AFTER_ADNOMINAL}|${DECLARATIVE}) 실${AFTER_PROSPECTIVE}`,
  `시(?:${AFTER_PLAIN}|${NASAL_ENDING}|${LINKING_ENDING}|니까|오)`,
);
/** The forms of 이다, whose 이 may be dropped after a vowel. */
const COPULA = createGroup(
  `이?(?:${DECLARATIVE}|${IMPERATIVE}|라[서도]|고요?|며|면|면서|지만?|지요|죠|잖아요?|네요?|니|니까요?|냐고?|군요?|구나|거든요?|던|겠${AFTER_TENSE})`,
  `이(?:${AFTER_PLAIN}|${AFTER_HONORIFIC}|므로|어${AFTER_INFINITIVE}) 이?[에예]요 이?세요 이?십니까 이?신가요? 여(?:서|도|야)?`,
  `(?:이었|였)${AFTER_TENSE} 입${FORMAL_ENDING} 인${AFTER_ADNOMINAL} 일${AFTER_PROSPECTIVE} 임${PARTICLES}`,
);
/** A name takes 이 before a particle, and 아 in address: 민준이는, 민준아. */
const AFTER_NOUN = `${NOUN_SUFFIX}(?:${PARTICLES}${COPULA}?|아)`;

const ENDING_SOURCES: Record<StemKind, string> = {
  noun: AFTER_NOUN,
  number: AFTER_NOUN,
  counter: AFTER_NOUN,
  adverb: '(?:[은는도만나의서]|이나|부터|까지|라도|야)?요?',
  invariable: '요?',
  plain: AFTER_PLAIN,
  reduced: NASAL_ENDING,
  linking: LINKING_ENDING,
  honorific: AFTER_HONORIFIC,
  formal: FORMAL_ENDING,
  adnominal: `${AFTER_ADNOMINAL}|${DECLARATIVE}`,
  prospective: AFTER_PROSPECTIVE,
  nominal: PARTICLES,
  infinitive: AFTER_INFINITIVE,
  past: AFTER_TENSE,
};
const endingPatterns = new Map<string, RegExp>();

/** Returns whether `ending`, which may be empty, completes a word after a stem of `kind`. */
export function isValidEnding(kind: StemKind, ending: string): boolean {
  const source = ENDING_SOURCES[kind];
  // Patterns are compiled on first use, to keep them out of the app's launch.
  const pattern = endingPatterns.get(source) ?? new RegExp(`^(?:${source})$`);
  endingPatterns.set(source, pattern);
  return pattern.test(ending);
}
