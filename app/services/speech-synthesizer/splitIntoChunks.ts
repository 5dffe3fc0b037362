export interface Chunk {
  text: string;
  /** The offset of `text` in the whole utterance. */
  charStart: number;
}

/** Returns the length of the longest prefix of `text` that ends at a word or character boundary. */
function getChunkLength(text: string, maxLength: number): number {
  if (text.length <= maxLength) return text.length;
  const prefix = text.slice(0, maxLength);
  const separatorIndex = Math.max(...[...' \n，、'].map((mark) => prefix.lastIndexOf(mark)));
  if (separatorIndex >= 0) return separatorIndex + 1;
  const endsInHighSurrogate = /[\ud800-\udbff]$/.test(prefix);
  return endsInHighSurrogate ? maxLength - 1 : maxLength;
}

/** Splits `text` into chunks of at most `maxLength` UTF-16 units, and omits blank ones. */
export function splitIntoChunks(text: string, maxLength: number): Chunk[] {
  const chunks: Chunk[] = [];
  for (let charStart = 0; charStart < text.length;) {
    const charEnd = charStart + getChunkLength(text.slice(charStart), maxLength);
    chunks.push({ text: text.slice(charStart, charEnd), charStart });
    charStart = charEnd;
  }
  return chunks.filter((chunk) => chunk.text.trim() !== '');
}
