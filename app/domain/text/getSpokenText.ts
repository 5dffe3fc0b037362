const SILENT_PATTERN =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}_*]|\u200d|\ufe0f/gu;

/** Replaces what a voice would name aloud (emoji, gap-fill lines) with spaces. Offsets are kept. */
export function getSpokenText(text: string): string {
  return text.replace(SILENT_PATTERN, (character) => ' '.repeat(character.length));
}
