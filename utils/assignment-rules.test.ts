import { TZDate } from '@date-fns/tz';

import { getDefaultDueDate } from './assignment-rules';

it('keeps the default due time at 18:00 when daylight saving starts in between', () => {
  const now = new TZDate(2027, 2, 10, 9, 30, 'America/New_York');

  expect(getDefaultDueDate(now).toISOString()).toBe('2027-03-17T18:00:00.000-04:00');
});
