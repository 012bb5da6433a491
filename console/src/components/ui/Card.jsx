import { mergeClasses } from '../../lib/mergeClasses.js';

export function Card({ title, subtitle, action, className, children }) {
  return (
    <section className={mergeClasses('min-w-0 rounded-2xl border bg-white', className)}>
      {title && (
        <header className="flex items-start justify-between gap-3 px-5 py-4">
          <div className="min-w-0">
            <h2 className="text-base font-semibold">{title}</h2>
            {subtitle && <p className="text-secondary">{subtitle}</p>}
          </div>
          {action && <div className="-my-1 -mr-2">{action}</div>}
        </header>
      )}
      {children}
    </section>
  );
}
