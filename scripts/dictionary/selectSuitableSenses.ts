/** Each fragment matches at the start of a word. No source labels all of its offensive senses. */
const LABELS = String.raw`vulg(?!at|aris)|obscen|derog|pejorative|disparaging (?:term|word|name)|offensive (?:term|word|name|slang)|(?:ethnic|racial) slur|\(slur|swear ?word|expletive|street name`;
const PROFANITIES = String.raw`\w*fuck|\w*shit(?!a)|cunt|piss|bitch|whore|slut|bastard|ar?ss?e?hole|arse\b|(?:kiss|kick|one's|my|your|dumb|smart)[ -]?ass\b|dick(?:head)?\b|pussy\b|tits\b|boob(?:s|ies)|cum\b|wank|jerk off|damn|crap\b|nigg|fag(?:got)?\b|retard(?:ed)?\b|subnormal intell`;
const ANATOMY = String.raw`penis|phall|vagina|vulva|clitor|testicle|scrot|genital|pudend|semen|ejaculat|orgasm|erection\b`;
const SEXUAL_ACTS = String.raw`sexual(?!(?:ly)? reprod)|sexy|(?:ha[sd]|have|having|oral|anal|group|for|during) sex\b|sex (?:act|toy|work|industry|appeal|part|organ|drive)|(?<!social )intercourse|mak(?:e|ing) love|sleep (?:with|around)|one-night stand|masturbat|copulat|coitus|fellatio|cunnilingus|sodom|fornicat|adulter(?:y|e|ous)|org(?:y|ies)\b|rape\b(?! (?:blossom|seed|plant))|rapist|molest|incest|pa?edophil|deflower`;
const SEXUAL_TOPICS = String.raw`eroti|porn|lewd|lecher|lascivious|licentious|salacious|lust(?:ful|s)?\b|libid|carnal|horny|promiscu|debauch|seduce|virginity|fetish|aphrodisiac|condom\b|striptease|prostitut|harlot|brothel|courtesan|red-light|pimp\b`;
const DRUG_USE = String.raw`get high|drug-induced|recreational drug`;

const UNSUITABLE_PATTERN = new RegExp(
  // "Sex" alone is the act, unless "gender" stands beside it.
  String.raw`\b(?:${[LABELS, PROFANITIES, ANATOMY, SEXUAL_ACTS, SEXUAL_TOPICS, DRUG_USE].join('|')})|^(?!.*gender)(?:.*; )?(?:sex|ass)(?:;|$)`,
  'i',
);

/**
 * Returns the third-party `senses` of one word that may be shown to a child. If most are
 * unsuitable, it returns none, since the rest would misrepresent the word.
 */
export function selectSuitableSenses<Sense>(
  senses: readonly Sense[],
  getText: (sense: Sense) => string,
): Sense[] {
  const suitableSenses = senses.filter((sense) => !UNSUITABLE_PATTERN.test(getText(sense)));
  return suitableSenses.length * 2 < senses.length ? [] : suitableSenses;
}
