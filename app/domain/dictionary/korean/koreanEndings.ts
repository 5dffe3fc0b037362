import type { StemKind } from './koreanTables';

type State =
  | StemKind
  | 'end'
  | 'polite'
  | 'focus'
  | 'particles'
  | 'plural'
  | 'copula'
  | 'shortCopula'
  | 'quotation'
  | 'declarative'
  | 'imperative'
  | 'dependentNoun';

/** By next state, the space-separated morphemes that lead to it. A hyphen consumes no text. */
type Transitions = Partial<Record<State, string>>;

const NOUN_TRANSITIONS: Transitions = {
  plural: '- 님 씨 이 쯤 씩 째 끼리 짜리 네 적 용 별 간 당 여 어치 투성이',
  end: '아',
};

/** The endings of Korean words, as a finite automaton. A stem's kind is its initial state. */
const GRAMMAR: Record<Exclude<State, 'end'>, Transitions> = {
  polite: { end: '- 요' },
  focus: { polite: '- 는 도 만 야 부터 까지 들' },

  noun: NOUN_TRANSITIONS,
  number: NOUN_TRANSITIONS,
  counter: NOUN_TRANSITIONS,
  adverb: { polite: '- 은 는 도 만 나 의 서 이나 부터 까지 라도 야' },
  invariable: { polite: '-' },
  plural: { particles: '- 들' },
  particles: {
    polite:
      '- 이 가 은 는 을 를 의 도 엔 에선 에겐 한텐 론 으론 부턴 까진 보단 나 이나 나마 이나마 든 이든 ' +
      '든지 이든지 든가 이든가 야 이야 야말로 이야말로 라도 이라도 커녕 은커녕 는커녕',
    particles:
      '에 에서 서 에게 에게서 한테 한테서 께 께서 만 뿐 과 와 하고 랑 이랑 로 으로 로서 으로서 로써 ' +
      '으로써 부터 까지 보다 처럼 같이 만큼 마다 밖에 조차 마저 대로 에다 에다가 치고 더러',
    copula: '-',
  },

  copula: {
    shortCopula: '- 이',
    end: '이에요 이예요 에요 예요',
    plain: '이',
    linking: '이',
    honorific: '이',
    infinitive: '이어 여',
    past: '이었 였',
    formal: '입',
    adnominal: '인',
    prospective: '일',
    nominal: '임',
  },
  // These endings also follow a vowel directly, without the 이 of the copula.
  shortCopula: {
    declarative: '-',
    imperative: '-',
    polite: '라서 라도 고 며 면 면서 지 지만 죠 잖아 네 니 니까 냐 냐고 군 구나 거든 던 신가',
    end: '세요 십니까',
    past: '겠',
  },

  plain: {
    declarative: '-',
    past: '겠',
    focus: '고 고서 고자 지 게 다가',
    nominal: '기',
    adnominal: '던',
    quotation: '자',
    polite:
      '다간 다시피 곤 구 지가 지를 진 질 죠 지만 지마 지마라 지마세 게끔 긴 길 길래 도록 거나 거든 건 ' +
      '건만 거라 자마자 잖아 잖니 든 든지 든가 듯 듯이 더니 더라 더라도 더라고 더라면 더군 더구나 군 ' +
      '구나 구먼 소',
  },
  reduced: {
    adnominal: '는',
    quotation: '냐 느냐',
    polite: '는군 는구나 네 나 니 느라 느라고 느니',
  },
  linking: {
    imperative: '-',
    focus: '면 면서',
    polite: '며 므로 러 려 려고 려는 려는데 려면 려다 려다가 려던 려니 려나 려무나 렴 리라',
  },
  honorific: {
    polite: '니 니까 니까는 니깐 나 오',
    end: '세요',
    plain: '시',
    reduced: '시',
    linking: '시',
    honorific: '시',
    infinitive: '셔',
    past: '셨',
    formal: '십',
    adnominal: '신',
    prospective: '실',
  },
  formal: { end: '니다 니다만 니까 시다 시오' },
  adnominal: {
    end: '-',
    polite: '가 가를 가에 데다 데다가',
    particles: '데 지',
    dependentNoun: '-',
    declarative: '-',
  },
  prospective: {
    end: '-',
    polite: '까 까봐 래 지라도 지언정 수록 텐데 테니 테니까',
    particles: '지 수 때',
    dependentNoun: '-',
  },
  nominal: { particles: '-' },
  infinitive: {
    polite: '- 선 서인지 도 야 야만 야지 야죠 라 다 다가 만',
    focus: '서',
    past: '야겠',
  },
  past: {
    plain: '-',
    reduced: '-',
    past: '었',
    formal: '습',
    infinitive: '어',
    linking: '으',
    honorific: '으',
    prospective: '을',
    nominal: '음',
  },

  declarative: { quotation: '다', polite: '대 단 단다 댔어', formal: '답' },
  imperative: { quotation: '라', polite: '래 란 란다', formal: '랍' },
  quotation: {
    focus: '- 고',
    polite:
      '는데 는군 던 던데 며 면 면서 니 니까 네 지 죠 잖아 기에 거나 구 더라 더군 곤 든가 든지',
  },
  // These are often printed without the preceding space: 먹을거야, 먹는게.
  dependentNoun: {
    particles: '것 거 만큼 대로 뿐',
    formal: '겁',
    polite: '건 걸 게 건가 건데 듯 듯이',
  },
};

/** Returns whether `ending`, which may be empty, completes a word from `state`. */
export function isValidEnding(state: State, ending: string): boolean {
  if (state === 'end') return ending === '';
  const transitions = Object.entries(GRAMMAR[state]) as [State, string][];
  return transitions.some(([nextState, morphemes]) =>
    morphemes.split(' ').some((morpheme) => {
      if (morpheme === '-') return isValidEnding(nextState, ending);
      return ending.startsWith(morpheme) && isValidEnding(nextState, ending.slice(morpheme.length));
    }),
  );
}
