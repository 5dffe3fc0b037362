import { defineFormTables } from '../formTables';

export const ENGLISH_TABLES = defineFormTables('en', { forms: 32, entries: 48 });
/** A `PackedMap` from lookup key to space-separated sound keys. */
export const ENGLISH_SOUNDS_ASSET = 'en-sounds';
