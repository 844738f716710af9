// UNIMPLEMENTED(sos)
export const SosHomeNotices = () => null;
