import { CircleAlert } from 'lucide-react';
import { useId } from 'react';

export function FieldError({ id, message }) {
  if (!message) return null;
  return (
    <p id={id} role="alert" className="mt-1.5 flex gap-1.5 text-xs font-medium text-danger">
      <CircleAlert size={14} className="mt-px shrink-0" />
      {message}
    </p>
  );
}

/** Labels the input that `children(inputProps)` renders, and shows its `error`, or else its `hint`, below it. */
export function Field({ id, label, isLabelHidden, hint, error, className, children }) {
  const generatedId = useId();
  const inputId = id ?? generatedId;
  const noteId = `${inputId}-note`;
  return (
    <div className={className}>
      <label
        htmlFor={inputId}
        className={isLabelHidden ? 'sr-only' : 'mb-1.5 block text-xs font-medium text-secondary'}
      >
        {label}
      </label>
      {children({
        id: inputId,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? noteId : undefined,
      })}
      <FieldError id={noteId} message={error} />
      {hint && !error && (
        <p id={noteId} className="mt-1.5 text-xs text-secondary">
          {hint}
        </p>
      )}
    </div>
  );
}
