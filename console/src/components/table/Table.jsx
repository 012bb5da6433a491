import { Link } from 'react-router-dom';
import { mergeClasses } from '../../lib/mergeClasses.js';

const CELL_CLASSES = 'px-3 first:pl-5 last:pr-5';

/** Each of `columns` is `{ header, renderCell, className?, isHeaderHidden? }`. */
export function Table({ label, columns, rows, getRowKey = (row) => row.id }) {
  return (
    <div className="relative overflow-x-auto last:rounded-b-2xl">
      <table aria-label={label} className="w-full text-left">
        <thead className="border-t bg-field text-xs text-secondary">
          <tr>
            {columns.map(({ header, isHeaderHidden, className }) => (
              <th
                key={header}
                scope="col"
                className={mergeClasses(CELL_CLASSES, 'py-2.5 font-medium whitespace-nowrap', className)}
              >
                <span className={isHeaderHidden ? 'sr-only' : undefined}>{header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={getRowKey(row)} className="relative border-t hover:bg-field">
              {columns.map(({ header, renderCell, className }) => (
                <td key={header} className={mergeClasses(CELL_CLASSES, 'py-3', className)}>
                  {renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function defineActionsColumn(renderCell) {
  return { header: 'Actions', isHeaderHidden: true, className: 'w-12', renderCell };
}

/** A title over a detail line. With `to`, the whole of the nearest positioned ancestor is a link. */
export function TitleCell({ tile, title, detail, to }) {
  return (
    <div className="flex min-w-32 items-center gap-3 wrap-anywhere">
      {tile}
      <div>
        <div className="line-clamp-3 font-semibold">
          {to ? (
            <Link
              to={to}
              className="outline-none after:absolute after:inset-0 after:-outline-offset-2 after:outline-primary focus-visible:after:outline-2"
            >
              {title}
            </Link>
          ) : (
            title
          )}
        </div>
        {detail && <div className="line-clamp-3 text-xs leading-5 text-secondary">{detail}</div>}
      </div>
    </div>
  );
}
