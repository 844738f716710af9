export interface SmsService {
  /**
   * Opens the phone's composer, and rejects if there is none. On Android it resolves only when the user returns, and
   * cannot tell whether the message was sent.
   */
  openComposer: (phoneNumber: string, text: string) => Promise<void>;
}
