import { addHours } from 'date-fns/addHours';
import type { Instant } from '../time/cityTime';
import { type ComplaintStatus, isOpenStatus } from './statusFlow';

export function getDueAt(category: { dueHours: number | null }, createdAt: Date): Date | null {
  return category.dueHours === null ? null : addHours(createdAt, category.dueHours);
}

export function isOverdue(complaint: { status: ComplaintStatus; dueAt: Instant | null }, now: Date): boolean {
  return isOpenStatus(complaint.status) && complaint.dueAt !== null && new Date(complaint.dueAt) < now;
}
