import {
  type EscalationReason,
  formatCityDateTime,
  getReopenDeadline,
  getReopenError,
  isOverdue,
  type Language,
  type NotificationAudience,
  type NotificationType,
} from '@civic/contract';
import { NOTIFICATION_STRINGS } from './strings';
import type { NotificationSubject } from './subject';
import type { NotificationText } from './tables';

export type NotificationContent = { audience: NotificationAudience } & (
  { type: Exclude<NotificationType, 'escalated'> } | { type: 'escalated'; reason: EscalationReason }
);

interface FormatContext {
  subject: NotificationSubject;
  language: Language;
  now: Date;
}

/** Null if the sentence does not apply to the complaint. */
type Sentence = string | null;

export function formatNotification(content: NotificationContent, context: FormatContext): NotificationText {
  const { subject, language } = context;
  const sentences = [formatLocation(content.audience, context), ...formatChange(content, context)];
  return {
    title: `${NOTIFICATION_STRINGS[language].headings[content.type]}: ${subject.categoryNames[language]}`,
    body: sentences.filter(Boolean).join(' '),
  };
}

function formatLocation(audience: NotificationAudience, { subject, language }: FormatContext): Sentence {
  const strings = NOTIFICATION_STRINGS[language];
  const locality = subject.localityNames[language];
  if (audience === 'owner' || locality === null || subject.wardNo === null) return null;
  if (audience === 'follower') return strings.formatFollowedLocality(locality);
  return `${locality}, ${strings.formatWard(subject.wardNo)}.`;
}

function formatChange(content: NotificationContent, context: FormatContext): Sentence[] {
  const strings = NOTIFICATION_STRINGS[context.language];
  const { resolutionCode, complaintId } = context.subject;
  switch (content.type) {
    case 'assigned':
    case 'inProgress':
    case 'newTask':
      return [strings[content.type], formatDueTime(context)];
    case 'resolved':
      if (content.audience === 'follower') return [strings.resolvedForFollower];
      return [resolutionCode && strings.resolutions[resolutionCode], formatReopenDeadline(context)];
    case 'reopened':
      return [strings.reopened];
    case 'closingSoon':
      return [formatReopenDeadline(context)];
    case 'complaintIdIssued':
      return [complaintId && strings.formatComplaintId(complaintId)];
    case 'escalated':
      return [strings.escalations[content.reason]];
  }
}

function formatDueTime({ subject, language, now }: FormatContext): Sentence {
  const strings = NOTIFICATION_STRINGS[language];
  if (isOverdue(subject, now)) return strings.overdue;
  return subject.dueAt && strings.formatDueTime(formatCityDateTime(subject.dueAt, now, language));
}

function formatReopenDeadline({ subject, language, now }: FormatContext): Sentence {
  if (subject.resolvedAt === null || getReopenError(subject, now)) return null;
  const deadline = formatCityDateTime(getReopenDeadline(subject.resolvedAt), now, language);
  return NOTIFICATION_STRINGS[language].formatReopenDeadline(deadline);
}
