// The rules of docs/complaints.md and docs/notifications.md for one complaint. It imports nothing from the product.

export const CITIZENS = ['owner', 'neighbour'];
export const OFFICERS = ['firstOfficer', 'secondOfficer'];
export const ACTORS = [...CITIZENS, ...OFFICERS, 'supervisor'];

const DUE_HOURS = 24;
const REMINDER_HOURS = 6 * 24;
const REOPEN_WINDOW_HOURS = 7 * 24;
const MAX_REOPEN_COUNT = 2;

/** A method that takes an action returns the expected error code, or undefined if the action is accepted. */
export class ComplaintModel {
  statuses = ['Registered'];
  assignee = null;
  reopenCount = 0;
  rating = null;
  escalationReasons = [];
  notificationTypesByActor = Object.fromEntries(ACTORS.map((actor) => [actor, []]));
  followers = [];
  #ageHours = 0;
  #resolutionAgeHours = 0;
  #isReminded = false;

  get status() {
    return this.statuses.at(-1);
  }

  get isOpen() {
    return this.status !== 'Resolved' && this.status !== 'Closed';
  }

  assignOfficer({ actor, officer }) {
    if (actor !== 'supervisor') return 'forbidden';
    if (!this.isOpen) return 'invalidTransition';
    if (officer === this.assignee) return;
    this.#notifyActors([officer], 'newTask');
    if (this.status !== 'Assigned') this.#notifyActors(['owner', ...this.followers], 'assigned');
    this.assignee = officer;
    this.statuses.push('Assigned');
  }

  startWork({ actor }) {
    const errorCode = this.#getWorkError(actor, ['Assigned']);
    if (errorCode) return errorCode;
    this.statuses.push('InProgress');
    this.#notifyActors(['owner', ...this.followers], 'inProgress');
  }

  resolveComplaint({ actor }) {
    const errorCode = this.#getWorkError(actor, ['Assigned', 'InProgress']);
    if (errorCode) return errorCode;
    if (this.status === 'Assigned') this.statuses.push('InProgress');
    this.statuses.push('Resolved');
    this.#resolutionAgeHours = 0;
    this.#isReminded = false;
    this.#notifyActors(['owner', ...this.followers], 'resolved');
  }

  reopenComplaint({ actor }) {
    const errorCode = getOwnershipError(actor) ?? this.#getReopenError();
    if (errorCode) return errorCode;
    this.statuses.push('Reopened', 'Assigned');
    this.reopenCount += 1;
    this.rating = null;
    this.#notifyActors([this.assignee, ...this.followers], 'reopened');
    if (this.reopenCount === MAX_REOPEN_COUNT) this.#escalateOnce('secondReopen');
  }

  rateComplaint({ actor, rating }) {
    if (actor !== 'owner') return getOwnershipError(actor);
    if (this.isOpen) return 'complaintNotResolved';
    this.rating = rating;
  }

  followComplaint({ actor }) {
    if (!CITIZENS.includes(actor)) return 'forbidden';
    if (actor === 'owner') return 'ownComplaint';
    if (this.followers.includes(actor)) return;
    if (!this.isOpen) return 'complaintNotOpen';
    this.followers.push(actor);
  }

  /** The repeat of an accepted request succeeds and changes nothing, whatever has happened since. */
  repeatRequest() {}

  advanceClock({ hours }) {
    this.#ageHours += hours;
    this.#resolutionAgeHours += hours;
  }

  runJobs() {
    if (this.isOpen && this.#ageHours > DUE_HOURS) this.#escalateOnce('overdue');
    if (this.status === 'Resolved' && this.#resolutionAgeHours >= REOPEN_WINDOW_HOURS) this.statuses.push('Closed');
    if (!this.#getReopenError() && !this.#isReminded && this.#resolutionAgeHours >= REMINDER_HOURS) {
      this.#isReminded = true;
      this.#notifyActors(['owner'], 'closingSoon');
    }
  }

  /** Returns what the owner should read. */
  getState() {
    const { status, statuses, reopenCount, rating } = this;
    return {
      status,
      statuses,
      reopenCount,
      rating,
      canReopen: !this.#getReopenError(),
      followerCount: this.followers.length,
      escalationReasons: this.escalationReasons.toSorted(),
    };
  }

  #getReopenError() {
    if (this.isOpen) return 'complaintNotResolved';
    if (this.status === 'Resolved' && this.reopenCount === MAX_REOPEN_COUNT) return 'reopenLimitReached';
    if (this.#resolutionAgeHours >= REOPEN_WINDOW_HOURS) return 'reopenWindowExpired';
  }

  #getWorkError(actor, fromStatuses) {
    if (CITIZENS.includes(actor)) return 'forbidden';
    if (actor !== 'supervisor' && actor !== this.assignee) return 'notFound';
    if (!fromStatuses.includes(this.status)) return 'invalidTransition';
  }

  #escalateOnce(reason) {
    if (this.escalationReasons.includes(reason)) return;
    this.escalationReasons.push(reason);
    this.#notifyActors(['supervisor'], 'escalated');
  }

  #notifyActors(actors, type) {
    for (const actor of actors) this.notificationTypesByActor[actor].push(type);
  }
}

function getOwnershipError(actor) {
  if (actor !== 'owner') return CITIZENS.includes(actor) ? 'notFound' : 'forbidden';
}
