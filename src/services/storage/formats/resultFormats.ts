import * as v from 'valibot';
import {
  counterSchema,
  displayNameSchema,
  identifierSchema,
  timestampSchema,
  titleSchema,
} from '../../../../protocol/fieldSchemas';
import { lapCorrectionSchema } from '../../../../protocol/run';
import { TIMER_MODES } from '../../../../protocol/timerSetup';
import { DELIVERY_PROBLEMS } from '../../../session/lapEntries';
import type { Result } from '../../../session/result';
import type { FormatSchemas } from '../recordStore';

export const RESULT_FORMATS: FormatSchemas<Result> = [
  v.object({
    id: v.string(),
    mode: v.picklist(TIMER_MODES),
    title: titleSchema,
    startedAtWallMs: timestampSchema,
    finalMs: v.nullable(counterSchema),
    laps: v.array(
      v.object({
        ...lapCorrectionSchema.entries,
        id: identifierSchema,
        totalMs: counterSchema,
        authorId: identifierSchema,
        authorName: displayNameSchema,
        problem: v.optional(v.picklist(DELIVERY_PROBLEMS)),
      }),
    ),
    localTitle: titleSchema,
    localCorrections: v.array(
      v.object({ ...lapCorrectionSchema.entries, id: identifierSchema }),
    ),
  }),
];
