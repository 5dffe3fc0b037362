const ROMAN_PATTERN = /^(x{0,3})(ix|iv|v?i{0,3})$/;
const UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

/** Returns the value of a lower-case Roman numeral up to 39, as in a century or a royal name. */
export function parseRomanNumeral(text: string): number | null {
  const [numeral, tens = '', units = ''] = ROMAN_PATTERN.exec(text) ?? [];
  return numeral ? tens.length * 10 + UNITS.indexOf(units) : null;
}
