/** Integers as the code units of a string, which is a third of the size of a JSON array. */
export interface PackedIntegers {
  /** Added to a code unit to give its integer. */
  offset: number;
  text: string;
}

/** The first code unit above the quotation mark and the control characters, which JSON escapes. */
const FIRST_CODE_UNIT = 35;

/** `values` must lie within 65,500 of each other. */
export function packIntegers(values: readonly number[]): PackedIntegers {
  const minimum = values.reduce((first, second) => Math.min(first, second), 0);
  const offset = minimum - FIRST_CODE_UNIT;
  return { offset, text: values.map((value) => String.fromCharCode(value - offset)).join('') };
}

export function unpackIntegers({ offset, text }: PackedIntegers): Int32Array {
  const { length } = text;
  const values = new Int32Array(length);
  for (let index = 0; index < length; index += 1) values[index] = text.charCodeAt(index) + offset;
  return values;
}

/** Returns the running totals of packed counts, so that item `i` spans `[i]` to `[i + 1]`. */
export function unpackBoundaries({ offset, text }: PackedIntegers, start = 0): Int32Array {
  const { length } = text;
  const boundaries = new Int32Array(length + 1);
  let total = start;
  for (let index = 0; index < length; index += 1) {
    boundaries[index] = total;
    total += text.charCodeAt(index) + offset;
  }
  boundaries[length] = total;
  return boundaries;
}
