import { LoaderCircle } from 'lucide-react';
import { Link } from 'react-router-dom';
import { mergeClasses } from '../../lib/mergeClasses.js';

const VARIANT_CLASSES = {
  primary: 'bg-primary text-white hover:bg-primary/90',
  danger: 'bg-danger text-white hover:bg-danger/90',
  outline: 'border bg-white text-ink hover:bg-fill',
  quiet: 'min-h-8 gap-1.5 px-2 font-medium text-primary hover:bg-primary-tint',
};

/** Renders a link when `to` is given. A busy button ignores clicks but, unlike a disabled one, keeps focus. */
export function Button({ variant = 'outline', icon, isBusy, to, className, children, onClick, ...props }) {
  const Element = to ? Link : 'button';
  const Icon = isBusy ? LoaderCircle : icon;
  return (
    <Element
      {...(to ? { to } : { type: 'button' })}
      aria-busy={isBusy}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      className={mergeClasses(
        'inline-flex min-h-10 shrink-0 items-center justify-center gap-2 rounded-xl px-4 font-semibold whitespace-nowrap transition-colors disabled:opacity-45',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}
    >
      {Icon && <Icon size={16} className={isBusy ? 'motion-safe:animate-spin' : undefined} />}
      {children}
    </Element>
  );
}

export function IconButton({ label, className, ...props }) {
  return (
    <Button
      variant="quiet"
      aria-label={label}
      title={label}
      className={mergeClasses(
        'size-8 rounded-full px-0 text-secondary hover:bg-fill disabled:opacity-30',
        className,
      )}
      {...props}
    />
  );
}
