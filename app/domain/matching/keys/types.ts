import type { Token } from '../../text/types';

export type TextToken = Pick<Token, 'text' | 'normalized' | 'charStart' | 'charEnd'>;

/** A spelling or a pronunciation of `tokenCount` consecutive tokens. */
export interface MatchKey {
  kind: 'spelling' | 'sound';
  value: string;
  tokenCount: number;
}

/** A passage or a transcript, with the keys that start at each of its tokens. */
export interface KeyedText<T extends TextToken = TextToken> {
  text: string;
  tokens: readonly T[];
  getKeys: (tokenIndex: number) => readonly MatchKey[];
}

export type KeyFunction = (
  text: string,
  tokens: readonly TextToken[],
  tokenIndex: number,
) => MatchKey[];
