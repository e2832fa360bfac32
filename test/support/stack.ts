import type {StackSettings} from '../../dev/stackSettings';

if (!process.env.HOUSELIGHTS_STACK) {
  throw new Error(
    'HOUSELIGHTS_STACK is not set. Run this suite with `npm test -- <suite>`.',
  );
}

/** The emulators and preview server that `npm test` started. */
export const stackSettings: StackSettings = JSON.parse(
  process.env.HOUSELIGHTS_STACK,
);
