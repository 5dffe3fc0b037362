const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns an index below `count`, from the FNV-1a hash of `key`. */
export function getHashIndex(key: string, count: number): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  }
  // The low bits of an FNV hash depend only on the low bits of each code unit.
  return (hash >>> 8) % count;
}
