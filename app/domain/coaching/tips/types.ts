export interface TipRule {
  id: string;
  /**
   * Matches the expected IPA and the heard IPA of one difference, joined by ">". "θ>t" is a
   * substitution, "s>" a dropped sound and ">s" an extra sound.
   */
  contrast: RegExp;
  /** Restricts the rule to a difference at the end of the word. */
  isWordFinal?: boolean;
  message: string;
}

export interface LanguageTips {
  /** Matches each sound of the dictionary's IPA, and no stress mark or space. Needs the g flag. */
  soundPattern: RegExp;
  /** In order of priority, which decides the tip when several sounds differ. */
  rules: readonly TipRule[];
}
