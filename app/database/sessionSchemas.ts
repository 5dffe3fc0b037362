import { z } from 'zod';

import { ACCENTS, LANGUAGES } from '../domain/text/language';
import { createJsonSchema } from './createJsonSchema';

/** The fields of `SessionHeader` and `SessionTiming`. */
export const sessionBaseSchema = z.object({
  id: z.string(),
  passageId: z.string().nullable(),
  title: z.string(),
  language: z.enum(LANGUAGES),
  accent: z.enum(ACCENTS).nullable(),
  sentenceIndex: z.number().nullable(),
  tokenStart: z.number(),
  tokenEnd: z.number(),
  startedAt: z.number(),
  endedAt: z.number(),
  localDate: z.string(),
  durationSec: z.number(),
});

export const sessionSchema = sessionBaseSchema.extend({
  totalWords: z.number(),
  correctWords: z.number(),
  accuracy: z.number(),
  wpm: z.number(),
  missedWords: createJsonSchema(z.array(z.string())),
  recordingPaths: createJsonSchema(z.array(z.string())),
});
