import { countDaysUntil, findWeakestSkill } from './placement';

describe('findWeakestSkill', () => {
  it('returns the skill with the lowest score', () => {
    expect(findWeakestSkill({ listen: 68, speak: 44, read: 78, write: 50 })).toBe('speak');
  });

  it('ignores speaking that was not assessed', () => {
    expect(findWeakestSkill({ listen: 68, read: 78, write: 50 })).toBe('write');
  });
});

describe('countDaysUntil', () => {
  const now = new Date('2027-03-01T12:00:00Z');

  it('counts seven days just after an assessment', () => {
    expect(countDaysUntil('2027-03-08T11:59:00Z', now)).toBe(7);
  });

  it('counts one day when the device clock is ahead of the server', () => {
    expect(countDaysUntil('2027-03-01T11:00:00Z', now)).toBe(1);
  });
});
