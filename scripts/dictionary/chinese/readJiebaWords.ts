import { dict } from '@node-rs/jieba/dict';

export interface JiebaWord {
  frequency: number;
  tag: string;
}

export function readJiebaWords(): Map<string, JiebaWord> {
  const words = new Map<string, JiebaWord>();
  for (const line of Buffer.from(dict).toString('utf8').split('\n')) {
    const [word = '', frequency, tag = ''] = line.trim().split(' ');
    words.set(word, { frequency: Number(frequency), tag });
  }
  return words;
}
