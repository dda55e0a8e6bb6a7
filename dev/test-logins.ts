/** The accounts that server/dev/seed creates. */
export const TEST_EMAILS = {
  teacher: 'teacher@example.com',
  student: 'student@example.com',
  /** A student with no class. */
  newcomer: 'newcomer@example.com',
};

export const TEST_PASSWORD = 'tongzhuo-dev';
