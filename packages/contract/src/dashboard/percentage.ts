/** `fraction` is from 0 to 1. "0%" means none and "100%" means all, so no other fraction is rounded to them. */
export function formatPercentage(fraction: number): string {
  if (fraction > 0 && fraction < 0.01) return '<1%';
  if (fraction > 0.99 && fraction < 1) return '>99%';
  return `${Math.round(fraction * 100)}%`;
}
