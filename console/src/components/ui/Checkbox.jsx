export function Checkbox({ label, ...props }) {
  return (
    <label className="flex min-h-8 w-fit cursor-pointer items-center gap-2.5 wrap-anywhere">
      <input type="checkbox" className="size-4.5 shrink-0 accent-primary" {...props} />
      {label}
    </label>
  );
}
