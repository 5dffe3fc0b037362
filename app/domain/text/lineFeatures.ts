export const SENTENCE_END_PATTERN = /[.!?…。！？]["'”’» 」』)]*$/;
export const INTERNAL_SENTENCE_END_PATTERN = /[\p{L}]{3}[.!?] \p{Lu}|[다요][.!?] |。[^」”]/u;
export const CLAUSE_END_PATTERN = /[^\p{L}\p{N}-]$/u;
/** A list number or letter, or the letter that labels a speaker. "1、2、3" and "2．5" have none. */
export const LIST_MARKER_SOURCE = [
  '[①-⑳]',
  String.raw`[\d０-９]{1,2}[.)、．）](?=[^\d０-９.º°ª])`,
  '[一二三四五六七八九十]、(?![一二三四五六七八九十])',
  String.raw`[a-h]\. |[a-hA-H][)）]`,
  String.raw`[(（](?:[a-hA-H]|[\d０-９]{1,2})[)）]`,
  '[A-ZＡ-Ｚ] ?[:：]',
].join('|');
/** A dialogue dash, a bullet, a list marker or a speaker's name. */
export const ITEM_START_PATTERN = new RegExp(
  String.raw`^(?:[-–—•*·●○■▪◦・]|${LIST_MARKER_SOURCE}|\p{Lu}[\p{L} ]{0,15}: |\p{Lo}{1,4}[:：])`,
  'u',
);
export const QUOTATION_START_PATTERN = /^["“‘«「]/;
