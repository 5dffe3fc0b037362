/** Returns whether `text` starts within a sentence. A list label such as "b)" does not count. */
export function startsInLowerCase(text: string): boolean {
  return /^(?![a-z][.)] )\p{Ll}/u.test(text);
}
