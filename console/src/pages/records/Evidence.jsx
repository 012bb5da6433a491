import { getPhotoAbsence, isBlank, PHOTO_ABSENCE_LABELS } from '@midrail/rules';
import { createContext, use, useState } from 'react';
import { Dialog } from '../../components/ui/Dialog.jsx';

/** Holds the page's `{ record, photoUrls }`. */
export const EvidenceContext = createContext(null);

function Photo({ photoId, label }) {
  const { record, photoUrls } = use(EvidenceContext);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const url = photoUrls[photoId];
  if (!url) {
    const downloadStatus = url === null ? 'Photo did not load' : 'Loading photo';
    return (
      <p className="grid size-24 place-items-center rounded-xl bg-fill p-2 text-center text-xs text-secondary">
        {PHOTO_ABSENCE_LABELS[getPhotoAbsence(record, photoId)] ?? downloadStatus}
      </p>
    );
  }
  return (
    <>
      <button type="button" onClick={() => setIsEnlarged(true)} className="rounded-xl">
        <img src={url} alt={label} className="size-24 rounded-xl object-cover" />
      </button>
      {isEnlarged && (
        <Dialog title={label} className="max-w-4xl" onClose={() => setIsEnlarged(false)}>
          <img src={url} alt={label} className="mx-auto max-h-[72dvh] rounded-xl" />
          <a href={url} download="midrail-photo.jpg" className="link">
            Save photo
          </a>
        </Dialog>
      )}
    </>
  );
}

export function Evidence({ comment, photoIds }) {
  return (
    <>
      {!isBlank(comment) && (
        <p className="mt-2 rounded-xl bg-field px-3 py-2 whitespace-pre-wrap">{comment}</p>
      )}
      <div className="mt-2 flex flex-wrap gap-2 empty:hidden">
        {photoIds.map((photoId, index) => (
          <Photo key={photoId} photoId={photoId} label={`Photo ${index + 1} of ${photoIds.length}`} />
        ))}
      </div>
    </>
  );
}
