import type { GeneratedAlways } from 'kysely';

export interface ToiletTables {
  toiletFeedback: {
    /** The client's idempotency key. */
    id: string;
    sequenceNo: GeneratedAlways<string>;
    toiletId: string;
    uid: string;
    rating: number;
    comment: string | null;
    at: Date;
    /** The city's calendar day of `at`. Unique for each `uid` and `toiletId`. */
    cityDate: GeneratedAlways<Date>;
  };
}
