@import 'tailwindcss';

@theme static {
  --font-sans: Poppins, system-ui, sans-serif;

  --color-*: initial;
  --color-white: #ffffff;
  --color-accent: #02b97f;
  --color-primary: #047857;
  --color-primary-tint: #e8f5f0;
  --color-danger: #b91c1c;
  --color-danger-tint: #fef2f2;
  --color-warning: #92400e;
  --color-warning-fill: #f59e0b;
  --color-warning-tint: #fef3c7;
  --color-ink: #111827;
  --color-secondary: #4b5563;
  --color-placeholder: #6b7280;
  --color-field: #f8fafc;
  --color-fill: #f3f4f6;
  --color-line: #e5e7eb;
  --color-field-line: #c3c9d2;
}

@layer base {
  * {
    @apply border-line;
  }
  html {
    @apply scroll-pt-32;
  }
  body {
    @apply bg-field text-sm text-ink antialiased wrap-break-word print:bg-white;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }
  button:enabled,
  select:enabled {
    @apply cursor-pointer;
  }
}

@utility link {
  @apply rounded-sm font-medium text-primary underline-offset-4 hover:underline;
}

@utility field {
  @apply block min-h-10 w-full rounded-xl border border-field-line bg-field px-3 py-2 leading-5.5 placeholder:text-placeholder focus:bg-white focus-visible:-outline-offset-1 aria-invalid:border-danger aria-invalid:outline-danger;
}

@page {
  margin: 10mm;
}
