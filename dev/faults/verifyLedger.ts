import assert from 'node:assert/strict';
import {sumBy} from '../../domain/arrays';
import {queryAll} from '../../domain/queries';
import type {Reader} from '../../functions/src/core/store';
import {summarizeEntries} from './model';
import type {Account} from './runScan';

/** Compares the stored ledger, balances and totals with the model. Returns the ledger's size. */
export const verifyLedger = async (
  reader: Reader,
  members: readonly Account[],
): Promise<number> => {
  const [txns, profiles, staffTotals] = await Promise.all([
    reader.list(queryAll('pointTxns')),
    reader.list(queryAll('users')),
    reader.list(queryAll('staffTotals')),
  ]);

  for (const {id, entries} of members) {
    const profile = profiles.find(candidate => candidate.id === id);
    assert.ok(profile, `Member ${id} has no profile`);
    const {pointsBalance, lifetimePoints, tier} = profile;
    const ledger = txns.filter(txn => txn.userId === id);
    assert.deepEqual(
      Object.fromEntries(ledger.map(txn => [txn.id, txn.points])),
      Object.fromEntries(entries.map(entry => [entry.txnId, entry.points])),
    );
    assert.deepEqual(
      {pointsBalance, lifetimePoints, tier},
      summarizeEntries(entries),
    );
    assert.equal(
      pointsBalance,
      sumBy(ledger, txn => txn.points),
    );
  }

  const allEntries = members.flatMap(member => member.entries);
  assert.equal(txns.length, allEntries.length);
  assert.equal(
    sumBy(staffTotals, totals => totals.pointsAwarded),
    summarizeEntries(allEntries).lifetimePoints,
  );
  return txns.length;
};
