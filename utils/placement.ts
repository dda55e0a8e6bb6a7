import { millisecondsInDay } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

export const LEVELS = [1, 2, 3, 4, 5, 6] as const;
export type Level = (typeof LEVELS)[number];

const SKILLS = ['speak', 'listen', 'read', 'write'] as const;
export type Skill = (typeof SKILLS)[number];

/** `speak` is absent when the microphone was denied. */
export interface SkillScores {
  listen: number;
  speak?: number;
  read: number;
  write: number;
}

/** Returns the assessed skill with the lowest score. */
export function findWeakestSkill(scores: SkillScores): Skill {
  const getScore = (skill: Skill) => scores[skill] ?? Infinity;
  return SKILLS.reduce((weakest, skill) => (getScore(skill) < getScore(weakest) ? skill : weakest));
}

/** Counts a started day as a whole one, so the last hours read as one day. */
export function countDaysUntil(date: string, now: Date): number {
  return Math.max(1, Math.ceil(differenceInMilliseconds(date, now) / millisecondsInDay));
}
