import type { EscalationReason, Language, NotificationType, ResolutionCode } from '@civic/contract';

export interface NotificationStrings {
  /** A title is this heading followed by the category. */
  headings: Record<NotificationType, string>;
  resolutions: Record<ResolutionCode, string>;
  escalations: Record<EscalationReason, string>;
  assigned: string;
  inProgress: string;
  resolvedForFollower: string;
  reopened: string;
  newTask: string;
  overdue: string;
  formatDueTime: (time: string) => string;
  formatReopenDeadline: (time: string) => string;
  formatComplaintId: (complaintId: string) => string;
  formatFollowedLocality: (locality: string) => string;
  formatWard: (wardNo: number) => string;
}

/** The Telugu is model-written. */
export const NOTIFICATION_STRINGS: Record<Language, NotificationStrings> = {
  en: {
    headings: {
      assigned: 'Assigned',
      inProgress: 'Work started',
      resolved: 'Resolved',
      reopened: 'Reopened',
      closingSoon: 'Last day to reopen',
      complaintIdIssued: 'ID issued',
      newTask: 'New task',
      escalated: 'Escalated',
    },
    resolutions: {
      fixed: 'The officer says the problem was fixed.',
      duplicate: 'The officer says another complaint already covers it.',
      notFound: 'The officer did not find the problem at the spot.',
      outOfScope: 'The officer says it is not something the city can fix.',
    },
    escalations: { overdue: 'It has passed its due time.', secondReopen: 'It was reopened a second time.' },
    assigned: 'An officer is now responsible for it.',
    inProgress: 'The officer has started work.',
    resolvedForFollower: 'It was marked resolved. If the problem is still there, report it again.',
    reopened: 'The resident who reported it says it is not fixed.',
    newTask: 'It is assigned to you.',
    overdue: 'It is overdue.',
    formatDueTime: (time) => `Expected by ${time}.`,
    formatReopenDeadline: (time) => `Not fixed? You can reopen it until ${time}.`,
    formatComplaintId: (complaintId) => `Your complaint ID is ${complaintId}.`,
    formatFollowedLocality: (locality) => `A complaint you follow in ${locality}.`,
    formatWard: (wardNo) => `Ward ${wardNo}`,
  },
  te: {
    headings: {
      assigned: 'అప్పగించారు',
      inProgress: 'పని మొదలైంది',
      resolved: 'పరిష్కారమైంది',
      reopened: 'తిరిగి తెరిచారు',
      closingSoon: 'తిరిగి తెరవడానికి చివరి రోజు',
      complaintIdIssued: 'నంబర్ జారీ అయింది',
      newTask: 'కొత్త పని',
      escalated: 'మీ దృష్టికి',
    },
    resolutions: {
      fixed: 'సమస్యను సరిచేశామని అధికారి తెలిపారు.',
      duplicate: 'ఇది ఇప్పటికే మరో ఫిర్యాదులో ఉందని అధికారి తెలిపారు.',
      notFound: 'ఆ చోట అధికారికి సమస్య కనబడలేదు.',
      outOfScope: 'ఇది నగర పరిధిలోని పని కాదని అధికారి తెలిపారు.',
    },
    escalations: { overdue: 'దీని గడువు దాటింది.', secondReopen: 'దీన్ని రెండోసారి తిరిగి తెరిచారు.' },
    assigned: 'దీని బాధ్యతను ఒక అధికారికి అప్పగించారు.',
    inProgress: 'అధికారి పని మొదలుపెట్టారు.',
    resolvedForFollower: 'పరిష్కారమైనట్లు నమోదు చేశారు. సమస్య ఇంకా ఉంటే మళ్లీ తెలపండి.',
    reopened: 'ఇది బాగు కాలేదని ఫిర్యాదుదారు తెలిపారు.',
    newTask: 'దీన్ని మీకు అప్పగించారు.',
    overdue: 'గడువు దాటింది.',
    formatDueTime: (time) => `గడువు: ${time}.`,
    formatReopenDeadline: (time) => `బాగు కాలేదా? ${time} వరకు తిరిగి తెరవవచ్చు.`,
    formatComplaintId: (complaintId) => `మీ ఫిర్యాదు నంబర్ ${complaintId}.`,
    formatFollowedLocality: (locality) => `మీరు అనుసరిస్తున్న ఫిర్యాదు, ${locality}.`,
    formatWard: (wardNo) => `వార్డు ${wardNo}`,
  },
};
