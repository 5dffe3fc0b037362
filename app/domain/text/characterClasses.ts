/** The body of a character class that matches Chinese and Japanese letters. */
export const CJK_LETTERS = String.raw`\p{Script=Han}\u3041-\u3096\u309d\u309e\u30a1-\u30fa\u30fc-\u30fe\uff66-\uff9f〆`;

/** Matches any text that has a token. */
export const TOKEN_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** A character class for `CJK_LETTERS`, CJK punctuation and the full-width forms. */
export const CJK_CHARACTER_CLASS = String.raw`[${CJK_LETTERS}\u3000-\u303f\uff00-\uffef]`;

export const HAN_PATTERN = /\p{Script=Han}/u;

/** Matches a text that is printable ASCII throughout. */
export const ASCII_PATTERN = /^[ -~]*$/;
