import { BRAND_MARK } from '@midrail/rules';

export function BrandMark({ size }) {
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox={BRAND_MARK.viewBox}
      strokeWidth={BRAND_MARK.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      className="shrink-0"
    >
      <rect width="100%" height="100%" rx="25%" className="fill-primary" />
      <path d={BRAND_MARK.path} className="fill-none stroke-white" />
    </svg>
  );
}
