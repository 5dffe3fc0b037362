import { parsePairs } from '../parsePairs';

/**
 * Sound changes that spelling does not predict, in common words: tense consonants and an inserted
 * ㄴ in compounds, a neutralised coda before a content word, and tensing after a verb stem.
 */
const RESPELLINGS = parsePairs(
  [
    '꽃잎:꼰닢 나뭇잎:나문닢 깻잎:깬닢 풀잎:풀맆 솔잎:솔맆 단풍잎:단풍닢 은행잎:은행닢',
    '담요:담뇨 색연필:생년필 한여름:한녀름 집안일:지반닐 큰일:큰닐 별일:별릴 볼일:볼릴',
    '십육:심뉵 물약:물략 알약:알략 식용유:시굥뉴 휘발유:휘발류 서울역:서울력 솜이불:솜니불',
    '맛없:마덦 멋없:머덦 끝없:끄덦 첫인상:처딘상 겉옷:거돗 웃어른:우더른 헛웃음:허두슴',
    '물고기:물꼬기 물감:물깜 물결:물껼 물병:물뼝 물속:물쏙 물방울:물빵울 눈사람:눈싸람',
    '눈동자:눈똥자 눈빛:눈삧 달빛:달삧 별빛:별삧 불빛:불삧 손가락:손까락 발가락:발까락',
    '손바닥:손빠닥 발바닥:발빠닥 손수건:손쑤건 발자국:발짜국 발걸음:발꺼름 길거리:길꺼리',
    '비빔밥:비빔빱 아침밥:아침빱 강가:강까 길가:길까 산길:산낄 산속:산쏙 마음속:마음쏙',
    '보름달:보름딸 초승달:초승딸 등불:등뿔 용돈:용똔 글자:글짜 한자:한짜 문자:문짜',
    '문법:문뻡 인기:인끼 사건:사껀 조건:조껀 성격:성껵 여권:여꿘 장점:장쩜 단점:단쩜 치과:치꽈',
    '발전:발쩐 발달:발딸 발생:발쌩 결정:결쩡 결심:결씸 결석:결썩 출석:출썩 열심:열씸 실수:실쑤',
    '절대:절때 일정:일쩡 일주일:일쭈일 물질:물찔 갈등:갈뜽 활동:활똥 철도:철또 열정:열쩡',
    '신다:신따 남다:남따 남고:남꼬 넘다:넘따 넘고:넘꼬 참다:참따',
    '숨다:숨따 숨고:숨꼬 심다:심따 심고:심꼬 감다:감따 감고:감꼬 담다:담따 담고:담꼬',
    '밟다:밥다 밟고:밥고 밟지:밥지 밟는:밥는 닭고기:닥고기 의견란:의견난 생산량:생산냥',
  ].join(' '),
);
const RESPELLING_PATTERN = new RegExp(`^(?:${[...RESPELLINGS.keys()].join('|')})`);
/** The endings -ㄹ게, -ㄹ걸, -ㄹ수록 and -ㄹ지 start with a tense consonant after these syllables. */
const TENSE_ENDING_PATTERN = /(?<=[을할갈볼줄올될릴낼])(?:게|걸|수록|지)(?=요?$)/;
const TENSE_ENDINGS: Partial<Record<string, string>> = {
  게: '께',
  걸: '껄',
  수록: '쑤록',
  지: '찌',
};

/** Returns a spelling of `word` from which the regular sound changes give its pronunciation. */
export function respellKorean(word: string): string {
  return word
    .replace(RESPELLING_PATTERN, (spelling) => RESPELLINGS.get(spelling) ?? spelling)
    .replace(TENSE_ENDING_PATTERN, (ending) => TENSE_ENDINGS[ending] ?? ending);
}
