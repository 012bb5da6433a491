import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { MISSING_NOTE_MESSAGE } from '../stops.js';
import {
  createListSchema,
  createRequiredTextSchema,
  hasUniqueValues,
  idSchema,
  makeNullable,
  textSchema,
  timestampSchema,
} from './fields.js';

const MAX_LIST_LENGTH = LIMITS.questionsPerJsa * LIMITS.photosPerAnswer;

function createIdListSchema(maxLength) {
  return createListSchema(idSchema, maxLength).refine(hasUniqueValues, 'Ids must be unique');
}

const idListSchema = createIdListSchema(MAX_LIST_LENGTH);

const answerChangeSchema = z.object({ value: textSchema, changedAt: timestampSchema });

const recordFields = {
  id: idSchema,
  siteId: idSchema,
  jsaId: idSchema,
  jsaVersion: z.int32().positive(),
  assetId: makeNullable(idSchema),
  lostPhotoIds: idListSchema.default([]),
};

const answerSchema = z.object({
  id: idSchema,
  questionId: idSchema,
  value: makeNullable(textSchema),
  comment: textSchema.default(''),
  photoIds: idListSchema.default([]),
  answeredAt: makeNullable(timestampSchema),
  changes: createListSchema(answerChangeSchema, MAX_LIST_LENGTH).default([]),
});

export const checkSchema = z
  .object({
    ...recordFields,
    scheduleId: makeNullable(idSchema),
    scheduleDueAt: makeNullable(timestampSchema),
    startedAt: timestampSchema,
    submittedAt: timestampSchema,
    lat: makeNullable(z.number().min(-90).max(90)),
    lng: makeNullable(z.number().min(-180).max(180)),
    followsStopIds: idListSchema.default([]),
    answers: createListSchema(answerSchema, LIMITS.questionsPerJsa),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lat'],
    error: 'lat and lng must both be set or both be null',
  });

export const stopEventSchema = z
  .object({
    ...recordFields,
    checkId: idSchema,
    questionId: makeNullable(idSchema),
    value: makeNullable(textSchema),
    comment: textSchema.default(''),
    photoIds: createIdListSchema(LIMITS.photosPerAnswer).default([]),
    revision: z.int32().positive().default(1),
    raisedAt: timestampSchema,
    adviser: makeNullable(createRequiredTextSchema('adviser must not be blank', LIMITS.nameLength)),
    resumedAt: makeNullable(timestampSchema),
  })
  .refine(({ adviser, resumedAt }) => (adviser === null) === (resumedAt === null), {
    path: ['adviser'],
    error: 'adviser and resumedAt must both be set or both be null',
  });

export const photoFieldsSchema = z.object({
  id: idSchema,
  checkId: idSchema,
  takenAt: makeNullable(timestampSchema),
});

export const stopReviewSchema = z
  .object({
    seen: z.literal(true).optional(),
    status: z.literal('resolved').optional(),
    supervisorNote: createRequiredTextSchema(MISSING_NOTE_MESSAGE).optional(),
  })
  .refine(({ seen, status }) => seen || status, 'Either seen or status is required')
  .refine(({ status, supervisorNote }) => status || !supervisorNote, 'supervisorNote requires status')
  .refine(({ status, supervisorNote }) => !status || supervisorNote, {
    path: ['supervisorNote'],
    error: MISSING_NOTE_MESSAGE,
  });

export const alertIdsSchema = z.object({ ids: idListSchema });
