import type { Conjugation } from './japaneseAssets';

/** `final` is a form that inflects no further, and `polite` one that ends in ます. */
export type FormClass = Conjugation | 'final' | 'polite';

/** A word of `inflectedClass` ending in `inflected` may be one of `baseClass` ending in `base`. */
export interface DeinflectionRule {
  inflected: string;
  inflectedClass: FormClass;
  base: string;
  baseClass: FormClass;
}

type Forms = Partial<Record<FormClass, readonly string[]>>;

/** The dictionary ending, then the negative, continuative, te, conditional and volitional stems. */
const GODAN_PARADIGMS = [
  'う わ い って え おう',
  'く か き いて け こう',
  'ぐ が ぎ いで げ ごう',
  'す さ し して せ そう',
  'つ た ち って て とう',
  'ぬ な に んで ね のう',
  'ぶ ば び んで べ ぼう',
  'む ま み んで め もう',
  'る ら り って れ ろう',
  '行く 行か 行き 行って 行け 行こう',
  'いく いか いき いって いけ いこう',
  'さる さら さい さって され さろう',
  'ざる ざら ざい ざって ざれ ざろう',
  'ゃる ゃら ゃい ゃって ゃれ ゃろう',
];

function createRules(base: string, baseClass: FormClass, forms: Forms): DeinflectionRule[] {
  return (Object.keys(forms) as FormClass[]).flatMap((inflectedClass) =>
    (forms[inflectedClass] ?? []).map((inflected) => ({
      inflected,
      inflectedClass,
      base,
      baseClass,
    })),
  );
}

function appendEach(stem: string, endings: string): string[] {
  return endings.split(' ').map((ending) => stem + ending);
}

/** `derivedVerbs` are the passive, causative and potential, which all conjugate as ichidan. */
function createVerbRules(
  baseClass: Conjugation,
  [
    base = '',
    negative = '',
    continuative = '',
    te = '',
    conditional = '',
    volitional = '',
  ]: string[],
  derivedVerbs: string[],
  imperatives: string[],
): DeinflectionRule[] {
  const teStem = te.slice(0, -1);
  const isVoiced = te.endsWith('で');
  return createRules(base, baseClass, {
    final: [
      ...appendEach(negative, 'ず ぬ ん ねば ないで'),
      ...appendEach(continuative, 'ながら つつ そう なさい'),
      ...appendEach(teStem, isVoiced ? 'で だ だら だり じゃ' : 'て た たら たり ちゃ'),
      ...[continuative, `${conditional}ば`, volitional, ...imperatives],
    ],
    polite: [`${continuative}ます`],
    adjective: [`${negative}ない`, `${continuative}たい`],
    ichidan: [...derivedVerbs, ...appendEach(te, 'る いる')],
    godan: appendEach(teStem, isVoiced ? 'じゃう どく' : 'ちゃう とく'),
  });
}

function createGodanRules(paradigm: string): DeinflectionRule[] {
  const stems = paradigm.split(' ');
  const [, negative = '', , , conditional = ''] = stems;
  const derivedVerbs = [...appendEach(negative, 'れる せる される'), `${conditional}る`];
  return createVerbRules('godan', stems, derivedVerbs, [conditional]);
}

function createKuruRules(ko: string, ki: string, ku: string): DeinflectionRule[] {
  const stems = [`${ku}る`, ko, ki, `${ki}て`, `${ku}れ`, `${ko}よう`];
  return createVerbRules('kuru', stems, appendEach(ko, 'られる れる させる'), [`${ko}い`]);
}

export function createDeinflectionRules(): DeinflectionRule[] {
  const suruStems = ['する', 'し', 'し', 'して', 'すれ', 'しよう'];
  const ichidanStems = ['る', '', '', 'て', 'れ', 'よう'];
  return [
    ...GODAN_PARADIGMS.flatMap(createGodanRules),
    ...createVerbRules('ichidan', ichidanStems, ['られる', 'れる', 'させる'], ['ろ', 'よ']),
    ...createVerbRules(
      'suru',
      suruStems,
      ['される', 'させる', 'せられる'],
      ['しろ', 'せよ', 'せず', 'せぬ'],
    ),
    ...createKuruRules('こ', 'き', 'く'),
    ...createKuruRules('来', '来', '来'),
    ...createRules('る', 'godan', { adjective: ['んない'] }),
    ...createRules('', 'none', { suru: ['する'] }),
    ...createRules('ます', 'polite', {
      final: appendEach('ま', 'した したら して しょう せ せん せんでした'),
    }),
    ...createRules('い', 'adjective', {
      final: [
        '',
        ...'く くて くちゃ かった かったら かったり かろう ければ きゃ さ そう さそう'.split(' '),
      ],
      adjective: ['くない'],
      godan: ['がる'],
    }),
    ...createRules('だ', 'copula', { final: appendEach('だ', 'った ったら ったり ろう ろ') }),
    ...createRules('です', 'copula', { final: appendEach('でし', 'た たら て ょう ょ') }),
  ];
}
