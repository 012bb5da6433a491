import { LIMITS } from '@midrail/rules';
import multer from 'multer';
import { MalformedRequestError, TooLargeError } from '../errors.js';

const parseMultipart = multer({
  limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
}).single('file');

/** Reads a multipart body into `request.body` and `request.file`. */
export function parsePhotoUpload(request, response, next) {
  parseMultipart(request, response, (error) => {
    if (!error) next();
    else if (error.code === 'LIMIT_FILE_SIZE') next(new TooLargeError());
    else next(new MalformedRequestError(`Invalid multipart body: ${error.message}.`));
  });
}
