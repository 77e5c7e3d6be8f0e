/** The prefixes of the query keys that one feature reads and another invalidates. */
export const queryKeys = {
  profile: ['profile'],
  stats: ['stats'],
  lessons: ['lessons'],
  submissions: ['submissions'],
} as const;
