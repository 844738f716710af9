// UNIMPLEMENTED(identity)
export interface FakeMailer {}
export const createFakeMailer = (_context: unknown) => ({});
