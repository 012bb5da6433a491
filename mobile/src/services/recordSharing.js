import { getPhotoPath, listRecordPhotoIds, renderCheckHtml } from '@midrail/rules';
import base64 from 'base64-js';
import { formatFullDateTime } from '../utils/formatDate.js';
import { buildPhotoFileName } from './checks/photoEvidence.js';
import { UserError } from './userError.js';

export function createRecordSharing({ userId, device, backend, callWithToken }) {
  // Photos are inlined, because iOS cannot load local files while printing.
  async function loadPhotoUrl(photoId) {
    const localBytes = await device.photoFiles.readBytes(buildPhotoFileName(userId, photoId));
    // The page says so in place of a photo that cannot be fetched.
    const downloadBytes = () =>
      callWithToken((token) => backend.downloadPhoto(token, getPhotoPath(photoId))).catch(() => null);
    const bytes = localBytes ?? (await downloadBytes());
    return bytes && `data:image/jpeg;base64,${base64.fromByteArray(new Uint8Array(bytes))}`;
  }

  async function shareRecord(record) {
    const photoUrls = {};
    for (const photoId of listRecordPhotoIds(record)) photoUrls[photoId] = await loadPhotoUrl(photoId);
    const html = renderCheckHtml(record, { formatDateTime: formatFullDateTime, photoUrls });
    const [submittedDate] = record.submittedAt.split('T');
    await device.sharePdf({ html, fileName: `midrail-check-${submittedDate}.pdf` }).catch((cause) => {
      throw new UserError('The PDF could not be made. Try again.', { cause });
    });
  }

  return { shareRecord };
}
