import * as z from 'zod';
import {limits} from '../limits';
import {avatarIdSchema} from './accounts';
import {countSchema, idSchema} from './common';
import {trophySchema} from './progress';
import {multiLine, singleLine} from './text';

/** All that one user sees of another. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarId: avatarIdSchema,
  level: z.int(),
});
export type Person = z.infer<typeof personSchema>;

export const personCardSchema = personSchema.extend({
  gamesTogether: countSchema,
  trophies: z.array(trophySchema),
  blocked: z.boolean().describe('Whether the reader has blocked them.'),
});

export const nameSearchSchema = singleLine(
  limits.nameSearch,
  'display_name_length',
);

export const candidateSchema = personSchema.extend({
  gamesTogether: countSchema,
  standing: z
    .enum(['going', 'invited'])
    .nullable()
    .describe('At the event named by `eventId`.'),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const reportReasons = ['spam', 'abuse', 'unsafe', 'other'] as const;
export type ReportReason = (typeof reportReasons)[number];

export const reportSchema = z.object({
  reason: z.enum(reportReasons),
  note: multiLine(limits.reportNote, 'report_note_length').default(''),
});
