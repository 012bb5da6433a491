import { CircleCheck, Info, OctagonAlert, TriangleAlert } from 'lucide-react';

export const TONE_CLASSES = {
  success: 'bg-primary-tint text-primary',
  warning: 'bg-warning-tint text-warning',
  danger: 'bg-danger-tint text-danger',
  neutral: 'bg-fill text-secondary',
  strong: 'bg-ink text-white',
};

export const TONE_ICONS = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: OctagonAlert,
  neutral: Info,
};
