export const RUPEES_PER_UNIT = { crore: 10_000_000, lakh: 100_000, thousand: 1_000, rupee: 1 };

type RupeeUnit = keyof typeof RUPEES_PER_UNIT;

/** Expresses `rupees` in the largest unit that it reaches, with at most two decimals: "48.25" and `crore`. */
export function abbreviateRupees(rupees: number): { amount: string; unit: RupeeUnit } {
  const unit = (['crore', 'lakh', 'thousand'] as const).find((name) => rupees >= RUPEES_PER_UNIT[name]) ?? 'rupee';
  return { amount: (rupees / RUPEES_PER_UNIT[unit]).toLocaleString('en-IN', { maximumFractionDigits: 2 }), unit };
}
