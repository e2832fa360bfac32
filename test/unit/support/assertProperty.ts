import fc from 'fast-check';

/** The seed is fixed, so that every run checks the same cases. */
export const assertProperty = (property, numRuns = 200) =>
  fc.assert(property, {seed: 2027, numRuns});
