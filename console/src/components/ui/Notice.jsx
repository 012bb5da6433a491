import { mergeClasses } from '../../lib/mergeClasses.js';
import { TONE_CLASSES, TONE_ICONS } from '../../lib/tones.js';

export function Notice({ tone = 'neutral', title, action, children }) {
  const Icon = TONE_ICONS[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={mergeClasses(
        'flex flex-wrap items-center gap-3 rounded-xl border border-current/15 px-4 py-3',
        TONE_CLASSES[tone],
      )}
    >
      <div className="flex min-w-0 grow basis-64 gap-3">
        <Icon size={18} className="mt-px shrink-0" />
        <p className="min-w-0">
          {title && <strong className="font-semibold">{title} </strong>}
          {children}
        </p>
      </div>
      {action}
    </div>
  );
}

export function ErrorNotice({ error, action }) {
  return error ? (
    <Notice tone="danger" action={action}>
      {error.message}
    </Notice>
  ) : null;
}
