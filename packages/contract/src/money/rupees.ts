const wholeRupeeFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });
const paiseFormat = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** Uses Indian digit grouping, and shows paise only if there are any: "₹1,12,400" or "₹4,210.50". */
export function formatRupees(rupees: number): string {
  const format = Number.isInteger(rupees) ? wholeRupeeFormat : paiseFormat;
  return `${rupees < 0 ? '−' : ''}₹${format.format(Math.abs(rupees))}`;
}
