import { photoFieldsSchema } from '@midrail/rules/src/schemas/records.js';
import { Router } from 'express';
import { parsePhotoUpload } from '../middleware/parsePhotoUpload.js';
import { requireSession } from '../middleware/requireSession.js';
import { readPhotoContent, storePhoto } from '../services/photos.js';
import { parseInput, parsePathId } from '../validation.js';

export function createPhotoRoutes(context) {
  const router = Router();

  router.post('/photos', requireSession(context), parsePhotoUpload, async (request, response) => {
    const fields = parseInput(photoFieldsSchema, request.body);
    const { photo, isNew } = await storePhoto(context, request.user, {
      ...fields,
      content: request.file?.buffer,
    });
    response.status(isNew ? 201 : 200).json(photo);
  });

  router.get('/photos/:id', requireSession(context), async (request, response) => {
    const content = await readPhotoContent(context, request.user, parsePathId(request.params.id));
    response.type('image/jpeg').send(content);
  });

  return router;
}
