/** Two posts and a top rail, with a tick where the midrail goes. Stroked, with round caps and joins. */
export const BRAND_MARK = {
  viewBox: '0 0 64 64',
  strokeWidth: 5,
  path: 'M10 18H54M16 18V49M48 18V49M24.5 35L30 40.5L39.5 29',
};
