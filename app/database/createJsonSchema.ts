import { z } from 'zod';

/** Returns the schema of a TEXT column that holds JSON. */
export function createJsonSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Value> {
  return z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(valueSchema);
}
