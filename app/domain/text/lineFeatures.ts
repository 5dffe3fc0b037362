export const SENTENCE_END_PATTERN = /[.!?…。！？]["'”’» 」』)]*$/;
export const INTERNAL_SENTENCE_END_PATTERN = /[\p{L}]{3}[.!?] \p{Lu}|[다요][.!?] |。[^」”]/u;
export const CLAUSE_END_PATTERN = /[^\p{L}\p{N}-]$/u;
/** A dialogue dash, a bullet, a list number or a speaker's name. */
export const ITEM_START_PATTERN =
  /^(?:[-–—•*·●○■▪◦・①-⑳]|\d{1,2}[.)] |\d{1,2}[、．）]|[a-h][.)] |\([a-h\d]\) |\p{Lu}[\p{L} ]{0,15}: |\p{Lo}{1,4}[:：])/u;
export const QUOTATION_START_PATTERN = /^["“‘«「]/;
