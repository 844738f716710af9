// UNIMPLEMENTED(records)
export const TaxDueStat = () => null;
