import { mergeClasses } from '../../lib/mergeClasses.js';
import { TONE_CLASSES, TONE_ICONS } from '../../lib/tones.js';

export function Badge({ tone = 'neutral', icon: Icon = TONE_ICONS[tone], children }) {
  return (
    <span
      className={mergeClasses(
        'inline-flex w-max max-w-48 shrink-0 items-center gap-1.5 rounded-xl px-2.5 py-1 text-xs font-semibold',
        TONE_CLASSES[tone],
      )}
    >
      {Icon && <Icon size={14} className="shrink-0" />}
      {children}
    </span>
  );
}
