import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import {
  changeLogQuerySchema,
  checkFiltersSchema,
  overviewQuerySchema,
  stopFiltersSchema,
} from '@midrail/rules/src/schemas/lists.js';
import { Router } from 'express';
import { listChangeLog } from '../../services/changeLog.js';
import { getOverview } from '../../services/overview.js';
import { generateCsv } from '../../services/recordExport.js';
import { parseInput } from '../../validation.js';

const EXPORT_FILTER_SCHEMAS = {
  checks: checkFiltersSchema,
  answers: checkFiltersSchema,
  stops: stopFiltersSchema,
};

async function sendChunks(response, chunks) {
  try {
    await pipeline(Readable.from(chunks, { objectMode: false }), response);
  } catch (error) {
    // A cancelled download is not a fault. The pipeline has already ended the generator.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}

export function createReportRoutes(context) {
  const router = Router();

  router.get('/admin/overview', async ({ user, query }, response) => {
    response.json(await getOverview(context, user, parseInput(overviewQuerySchema, query)));
  });

  router.get('/admin/change-log', async ({ user, query }, response) => {
    response.json(await listChangeLog(context, user, parseInput(changeLogQuerySchema, query)));
  });

  for (const [exportName, filtersSchema] of Object.entries(EXPORT_FILTER_SCHEMAS)) {
    router.get(`/admin/exports/${exportName}.csv`, async ({ user, query }, response) => {
      const chunks = generateCsv(context, user, exportName, parseInput(filtersSchema, query));
      await sendChunks(response.attachment(`midrail-${exportName}.csv`), chunks);
    });
  }

  return router;
}
