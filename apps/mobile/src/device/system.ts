export interface SystemService {
  createUuid: () => string;
  /** The phone's first language, as an ISO 639 code. */
  getLanguageCode: () => string | null;
  openSettings: () => Promise<void>;
  /** Rejects if no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Has the screen reader speak `text` after what it is speaking now. */
  announceText: (text: string) => void;
  playHaptic: (type: 'success' | 'warning' | 'tick') => void;
}
