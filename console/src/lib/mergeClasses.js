import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

export function mergeClasses(...classValues) {
  return twMerge(clsx(classValues));
}
