import { z } from 'zod';
import { findSizeProblems } from '../jsaValidity.js';
import { QUESTION_TYPE_LABELS, SEVERITY_LABELS } from '../labels.js';
import { LIMITS } from '../limits.js';
import { createTextSchema, hasUniqueValues, idSchema, makeNullable, textSchema } from './fields.js';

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

function listItemIds({ steps, questions }) {
  const hazards = steps.flatMap((step) => step.hazards);
  const controls = hazards.flatMap((hazard) => hazard.controls);
  return [...steps, ...hazards, ...controls, ...questions].map((item) => item.id);
}

/** The shape of an editable draft. `findJsaProblems` decides whether it can be published. */
export const jsaDraftSchema = z
  .object({
    title: nameSchema,
    activity: nameSchema,
    steps: z.array(stepSchema),
    questions: z.array(questionSchema),
  })
  .refine(
    (draft) => hasUniqueValues(listItemIds(draft)),
    'Every step, hazard, control and question needs its own id.',
  )
  .superRefine((draft, context) => {
    for (const problem of findSizeProblems(draft)) context.addIssue({ code: 'custom', ...problem });
  });

export const draftRevisionSchema = z.object({ draftRevision: z.int32() });
export const draftUpdateSchema = draftRevisionSchema.extend({ draft: jsaDraftSchema });
