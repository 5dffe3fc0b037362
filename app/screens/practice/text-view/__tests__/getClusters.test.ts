import { tokenizeText } from '../../../../domain/text/tokenizeText';
import { getClusters } from '../getClusters';

function listClusters(text, language, annotations = []) {
  const passage = tokenizeText(text, language);
  return passage.sentences.flatMap((sentence) =>
    getClusters(passage, { ...sentence, sentence }, annotations),
  );
}

function formatCluster({ prefix, tokens, suffix }) {
  return prefix + tokens.map(({ text }) => text).join('') + suffix;
}

test.each([
  ['en', 'Wait, Tom (my friend) said "go"!', ['Wait,', 'Tom', '(my', 'friend)', 'said', '"go"!']],
  ['en', 'Tom — run ____ !', ['Tom —', 'run ____ !']],
  ['en', 'It costs $5.', ['It', 'costs', '$5.']],
  ['es', 'Ana, ¿vienes? ¡Sí!', ['Ana,', '¿vienes?', '¡Sí!']],
  ['fr', 'Il dit : « Bonjour ! »', ['Il', 'dit :', '« Bonjour ! »']],
  ['fr', 'Le mot « chat » est court.', ['Le', 'mot', '« chat »', 'est', 'court.']],
  ['zh', '他说：“好，走。”', ['他', '说：', '“好，', '走。”']],
  ['ja', '猫は「はい」と、', ['猫', 'は', '「は', 'い」', 'と、']],
])(
  'attaches punctuation so that a closing mark never starts a line: %s %s',
  (language, text, expected) => {
    expect(listClusters(text, language).map(formatCluster)).toEqual(expected);
  },
);

test.each([
  ['en', 'A well-known cat. "Yes," she said.'],
  ['fr', 'Il dit : « Viens ici ! » Elle vient.'],
  ['ja', '時々 ice cream を食べる。'],
])('keeps every character and space: %s %s', (language, text) => {
  const parts = listClusters(text, language).map(
    (cluster) => formatCluster(cluster) + (cluster.hasTrailingSpace ? ' ' : ''),
  );

  expect(parts.join('')).toBe(text);
});

test('joins the tokens below one annotation, with the punctuation after the last', () => {
  const annotation = { charStart: 0, charEnd: 2, text: 'きょう' };

  const clusters = listClusters('今日、は', 'ja', [annotation]);

  expect(clusters.map(formatCluster)).toEqual(['今日、', 'は']);
  expect(clusters.map((cluster) => cluster.annotation)).toEqual([annotation, undefined]);
});

test('keeps neighbouring annotations apart', () => {
  const annotations = [
    { charStart: 0, charEnd: 1, text: 'xiǎo' },
    { charStart: 1, charEnd: 2, text: 'māo' },
  ];

  expect(listClusters('小猫', 'zh', annotations).map(formatCluster)).toEqual(['小', '猫']);
});
