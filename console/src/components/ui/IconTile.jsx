import { mergeClasses } from '../../lib/mergeClasses.js';
import { TONE_CLASSES } from '../../lib/tones.js';

/** Shows `icon`, or short text such as initials. */
export function IconTile({ icon: Icon, tone = 'success', className, children }) {
  return (
    <span
      aria-hidden
      className={mergeClasses(
        'grid size-10 shrink-0 place-items-center rounded-xl font-semibold',
        TONE_CLASSES[tone],
        className,
      )}
    >
      {Icon ? <Icon size="50%" /> : children}
    </span>
  );
}
