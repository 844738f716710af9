// UNIMPLEMENTED(identity)
export interface Mailer {}
export const createSmtpMailer = (_options: unknown): Mailer => ({});
