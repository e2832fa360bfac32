import fc from 'fast-check';
import {PERKS, type ModelPerk} from './model';

export type Fault = 'none' | 'droppedReply' | 'concurrentRepeat' | 'lateRepeat';

export type PlannedAction = ({purchaseCents: number} | {perk: ModelPerk}) & {
  fault: Fault;
  /** Null leaves the action in place. */
  undoFault: Fault | null;
};

export interface PlannedScan<Account> {
  member: Account;
  staff: Account;
  tokenFault: Fault;
  scanFault: Fault;
  actions: PlannedAction[];
}

/** Draws `arbitrary` once in `period` times, and null otherwise. */
const drawOnceIn = <Value>(period: number, arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof(
    {arbitrary, weight: 1},
    {arbitrary: fc.constant(null), weight: period - 1},
  );

const faultArbitrary: fc.Arbitrary<Fault> = fc.oneof(
  {arbitrary: fc.constant('none'), weight: 78},
  {arbitrary: fc.constant('droppedReply'), weight: 10},
  {arbitrary: fc.constant('lateRepeat'), weight: 10},
  // Rare, because colliding transactions cost the emulator seconds.
  {arbitrary: fc.constant('concurrentRepeat'), weight: 2},
);

const actionFaults = {
  fault: faultArbitrary,
  undoFault: drawOnceIn(6, faultArbitrary),
};

const actionsArbitrary = fc
  .tuple(
    fc.record({
      purchaseCents: fc.integer({min: 100, max: 65_000}),
      ...actionFaults,
    }),
    drawOnceIn(
      2,
      fc.record({perk: fc.constantFrom(...PERKS), ...actionFaults}),
    ),
  )
  .map(actions => actions.filter(action => action !== null));

/** The same seed gives the same plan. */
export const planScans = <Account>(
  {seed, scanCount}: {seed: number; scanCount: number},
  members: Account[],
  staff: Account[],
): Array<PlannedScan<Account>> =>
  fc.sample(
    fc.record({
      member: fc.constantFrom(...members),
      staff: fc.constantFrom(...staff),
      // Each request issues a new token, so there is no repeat to compare.
      tokenFault: faultArbitrary.map(
        (fault): Fault => (fault === 'droppedReply' ? fault : 'none'),
      ),
      // A repeated scan shows the current balance, which differs later.
      scanFault: faultArbitrary.filter(fault => fault !== 'lateRepeat'),
      actions: actionsArbitrary,
    }),
    {seed, numRuns: scanCount, unbiased: true},
  );
