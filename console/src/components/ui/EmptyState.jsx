import { IconTile } from './IconTile.jsx';

export function EmptyState({ icon, title, action, children }) {
  return (
    <div className="flex flex-col items-center px-6 py-10 text-center">
      <IconTile icon={icon} className="mb-3 size-14 rounded-2xl" />
      <p className="text-base font-semibold">{title}</p>
      <p className="mt-1 max-w-md text-secondary">{children}</p>
      {action && <div className="mt-4">{action}</div>}
    </div>
  );
}
