import { defineFormTables } from '../formTables';

export const SPANISH_TABLES = defineFormTables('es', { forms: 32, entries: 6 });
