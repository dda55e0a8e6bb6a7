import { endOfDay } from 'date-fns/endOfDay';
import { createEmptyCard, fsrs, Rating, State, type Card } from 'ts-fsrs';

import type { Schemas } from '@/services/api/client';

import { FULL_SCORE } from './objective-scoring';

type Schedule = Schemas['CardSchedule'];
type ReviewCard = Schemas['ReviewCard'];

/** One review ends after this many cards. */
export const CARDS_PER_REVIEW = 20;

// Without short-term steps a card never returns on the same day, which gives the day's review an end.
const scheduler = fsrs({ enable_short_term: false });

function toFsrsCard(schedule: Schedule | undefined, now: Date): Card {
  const empty = createEmptyCard(now);
  if (!schedule) return empty;
  return {
    ...empty,
    state: State.Review,
    due: new Date(schedule.dueAt),
    // FSRS refuses a review that precedes the last one, which a changed clock can cause.
    last_review: new Date(Math.min(Date.parse(schedule.lastReviewAt), now.getTime())),
    stability: schedule.stability,
    difficulty: schedule.difficulty,
    scheduled_days: schedule.scheduledDays,
    reps: schedule.reviewCount,
    lapses: schedule.lapseCount,
  };
}

/** Returns a card's schedule after an answer that scored `score`. */
export function computeSchedule(
  previous: Schedule | undefined,
  score: number,
  now: Date,
): Schedule {
  const rating = score === FULL_SCORE ? Rating.Good : Rating.Again;
  const { card } = scheduler.next(toFsrsCard(previous, now), now, rating);
  return {
    dueAt: card.due.toISOString(),
    lastReviewAt: now.toISOString(),
    stability: card.stability,
    difficulty: card.difficulty,
    scheduledDays: card.scheduled_days,
    reviewCount: card.reps,
    lapseCount: card.lapses,
  };
}

export function applySchedule(card: ReviewCard, schedule: Schedule | undefined): ReviewCard {
  return schedule ? { ...card, schedule, dueAt: schedule.dueAt } : card;
}

/** Returns the cards that are due by the end of the day of `now`. */
export function selectDueCards(cards: ReviewCard[], now: Date): ReviewCard[] {
  const dayEnd = endOfDay(now).getTime();
  return cards.filter((card) => Date.parse(card.dueAt) <= dayEnd);
}
