const WIDE_CHARACTER_PATTERN = /[\u3000-\u9fff\uac00-\ud7af\uff00-\uff60]/g;

/** Returns the width of `line` in columns. A CJK character occupies two. */
export function getDisplayWidth(line: string): number {
  return line.length + (line.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}
