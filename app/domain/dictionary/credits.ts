export interface DataSourceCredit {
  name: string;
  use: string;
  license: string;
}

/** The sources of the dictionary assets, for the Credits screen. */
export const DICTIONARY_CREDITS: readonly DataSourceCredit[] = [
  {
    name: 'Readlark glossaries',
    use: 'Definitions of everyday words in all six languages, written by a language model',
    license: 'Part of Readlark',
  },
  {
    name: 'WordNet 3.1, Princeton University',
    use: 'English definitions and irregular forms',
    license: 'WordNet licence',
  },
  {
    name: 'CMU Pronouncing Dictionary, Carnegie Mellon University',
    use: 'American English pronunciation',
    license: 'BSD-style licence',
  },
  {
    name: 'eSpeak NG',
    use: 'British English and French pronunciation',
    license: 'GPL 3.0 (only its output is in the app)',
  },
  { name: 'wink-lemmatizer', use: 'English word forms', license: 'MIT' },
  {
    name: 'OpenSubtitles 2024 (OPUS) and Wikipedia word lists, from zxcvbn-ts',
    use: 'Choice and order of English and French words',
    license: 'ODC-BY 1.0 (OpenSubtitles); CC BY-SA 4.0 (Wikipedia)',
  },
  { name: 'CC-CEDICT, MDBG', use: 'Chinese definitions and pinyin', license: 'CC BY-SA 4.0' },
  { name: 'jieba', use: 'Chinese word frequencies and parts of speech', license: 'MIT' },
  { name: 'pinyin-pro', use: 'The usual reading of Chinese characters', license: 'MIT' },
  {
    name: 'JMdict and KANJIDIC, Electronic Dictionary Research and Development Group',
    use: 'Japanese definitions and readings',
    license: 'CC BY-SA 4.0',
  },
  {
    name: 'IPADIC, Nara Institute of Science and Technology, from kuromoji.js',
    use: 'Japanese word boundaries, readings and parts of speech',
    license: 'IPADIC licence; Apache 2.0',
  },
  {
    name: 'Lefff 3.4, Benoît Sagot',
    use: 'French word forms',
    license: 'LGPL for Linguistic Resources',
  },
  {
    name: 'Spanish spelling dictionary, Santiago Bosio and contributors',
    use: 'Spanish word forms',
    license: 'MPL 1.1',
  },
  { name: 'spanish-verbs, RosaeNLG', use: 'Irregular Spanish verbs', license: 'Apache 2.0' },
];
