import { findAssignmentAttempt, hasPendingWrites } from './attempts';
import type { SyncState } from './sync-state';

import type { Schemas } from '@/services/api/client';

/** A row of the homework list: the server's item with this device's work applied. */
export interface HomeworkEntry extends Pick<Schemas['HomeworkItem'], 'assignment' | 'submission'> {
  /** `unsent` is finished on this device but not yet accepted; `missed` closed without a submit. */
  status: 'open' | 'unsent' | 'handedIn' | 'missed';
  submissionId: string | undefined;
  answeredCount: number;
}

export interface HomeworkGroups {
  /** The started assignment that is due first. It is in no other group. */
  current: HomeworkEntry | undefined;
  toDo: HomeworkEntry[];
  overdue: HomeworkEntry[];
  done: HomeworkEntry[];
}

export function isHandedIn(submission: Schemas['Submission'] | undefined): boolean {
  return submission !== undefined && submission.state !== 'in_progress';
}

export function buildHomeworkEntry(item: Schemas['HomeworkItem'], state: SyncState): HomeworkEntry {
  const { assignment, submission } = item;
  const attempt = findAssignmentAttempt(state, assignment.id, submission?.id);

  function getStatus(): HomeworkEntry['status'] {
    if (isHandedIn(submission)) return 'handedIn';
    if (attempt?.finishedAt) return hasPendingWrites(state, attempt) ? 'unsent' : 'handedIn';
    return assignment.status === 'closed' ? 'missed' : 'open';
  }

  const localCount = Object.keys(attempt?.answers ?? {}).length;
  return {
    assignment,
    submission,
    status: getStatus(),
    submissionId: (isHandedIn(submission) ? undefined : attempt?.id) ?? submission?.id,
    answeredCount: Math.max(submission?.answeredCount ?? 0, localCount),
  };
}

/** `entries` are in the server's order, which puts the earliest open due date first. */
export function groupHomework(entries: HomeworkEntry[], now: Date): HomeworkGroups {
  const current = entries.find((entry) => entry.status === 'open' && entry.answeredCount > 0);
  const open = entries.filter((entry) => entry.status === 'open' && entry !== current);
  const isOverdue = (entry: HomeworkEntry) => new Date(entry.assignment.dueAt) < now;
  return {
    current,
    toDo: open.filter((entry) => !isOverdue(entry)),
    overdue: open.filter(isOverdue),
    done: entries.filter((entry) => entry.status !== 'open'),
  };
}
