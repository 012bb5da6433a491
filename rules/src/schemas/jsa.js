import { z } from 'zod';
import { QUESTION_TYPE_LABELS, SEVERITY_LABELS } from '../labels.js';
import { LIMITS } from '../limits.js';
import { createTextSchema, idSchema, makeNullable, textSchema } from './fields.js';

const nameSchema = createTextSchema(LIMITS.nameLength);

const controlSchema = z.object({ id: idSchema, description: textSchema, critical: z.boolean() });

const hazardSchema = z.object({
  id: idSchema,
  description: textSchema,
  severity: z.enum(Object.keys(SEVERITY_LABELS)),
  controls: z.array(controlSchema),
});

const stepSchema = z.object({ id: idSchema, instruction: textSchema, hazards: z.array(hazardSchema) });

const questionSchema = z.object({
  id: idSchema,
  controlId: makeNullable(idSchema),
  text: textSchema,
  type: z.enum(Object.keys(QUESTION_TYPE_LABELS)),
  stopWorkOnNo: z.boolean().default(false),
  stopWorkOutOfRange: z.boolean().default(false),
  min: makeNullable(z.number()),
  max: makeNullable(z.number()),
  unit: makeNullable(nameSchema),
});

/** The shape of an editable draft. `findJsaProblems` decides whether it can be published. */
export const jsaDraftSchema = z.object({
  title: nameSchema,
  activity: nameSchema,
  steps: z.array(stepSchema),
  questions: z.array(questionSchema),
});
