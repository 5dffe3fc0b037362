import { defineFormTables } from '../formTables';

export const FRENCH_TABLES = defineFormTables('fr', { forms: 32, entries: 6 });
/** A `PackedMap` from lookup key to space-separated sound keys. */
export const FRENCH_SOUNDS_ASSET = 'fr-sounds';
