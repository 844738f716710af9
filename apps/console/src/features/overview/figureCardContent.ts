import type { OverviewFigures, QueueView } from '@civic/contract';
import type { Tone } from '@civic/theme';
import {
  ArrowCounterClockwiseIcon,
  CheckCircleIcon,
  ClockIcon,
  type Icon,
  StarIcon,
  TimerIcon,
  TrayIcon,
} from '@phosphor-icons/react';
import { formatCount } from '../../ui/formatQuantity';
import type { FigureName } from './figures';

export interface FigureCardContent {
  name: FigureName;
  icon: Icon;
  tone: Tone;
  definition: string;
  unit?: string;
  /** Describes the data from which the value is computed. */
  getCaption: (figures: OverviewFigures) => string;
  /** Says why there is no value. */
  emptyCaption?: string;
  /** The view of the queue that lists the counted complaints. */
  queueView?: QueueView;
}

export const FIGURE_CARDS: FigureCardContent[] = [
  {
    name: 'open',
    icon: TrayIcon,
    tone: 'primary',
    definition: 'Complaints and requests that are not resolved at this moment, whenever they were received.',
    getCaption: () => 'Show open',
    queueView: 'open',
  },
  {
    name: 'overdue',
    icon: ClockIcon,
    tone: 'danger',
    definition: 'Open complaints that are past their due time at this moment. Requests for new works have no due time.',
    getCaption: () => 'Show overdue',
    queueView: 'overdue',
  },
  {
    name: 'onTime',
    icon: CheckCircleIcon,
    tone: 'success',
    definition:
      'Of the complaints received in this period that are now fixed or overdue, the share fixed by their due time. ' +
      'Requests for new works, and complaints resolved as anything other than fixed, are left out.',
    getCaption: ({ fixedOnTimeCount, lateCount }) =>
      `${formatCount(fixedOnTimeCount)} of ${formatCount(fixedOnTimeCount + lateCount)}`,
    emptyCaption: 'None fixed or due yet',
  },
  {
    name: 'median',
    icon: TimerIcon,
    tone: 'info',
    definition:
      'Half of the complaints resolved in this period took less than this, from receipt to their latest resolution. ' +
      'Every kind of resolution counts.',
    getCaption: ({ resolvedCount }) => `${formatCount(resolvedCount)} resolved`,
    emptyCaption: 'None resolved yet',
  },
  {
    name: 'reopened',
    icon: ArrowCounterClockwiseIcon,
    tone: 'accent',
    definition:
      'Of the complaints received in this period that were resolved at least once, the share that the resident reopened.',
    getCaption: ({ reopenedCount, everResolvedCount }) =>
      `${formatCount(reopenedCount)} of ${formatCount(everResolvedCount)}`,
    emptyCaption: 'None to reopen yet',
  },
  {
    name: 'rating',
    icon: StarIcon,
    tone: 'warning',
    definition: 'The average of the stars, from 1 to 5, that residents gave the complaints resolved in this period.',
    unit: 'out of 5',
    getCaption: ({ ratingCount }) => `${formatCount(ratingCount)} rated`,
    emptyCaption: 'None rated yet',
  },
];
