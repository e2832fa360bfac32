import stringifyStable from 'fast-json-stable-stringify';
import {CallError, createInvalidFieldError} from '../../../domain/callError';
import {CATALOGUE_ID} from '../../../domain/catalogue/partitions';
import {resolveSchedule} from '../../../domain/catalogue/schedule';
import {queryByField} from '../../../domain/queries';
import {getNightOf} from '../../../domain/time/nights';
import type {CallDefinition} from '../core/callDefinition';
import {runTransaction, type StoreTransaction} from '../core/store';
import {readVenueSettings} from '../core/venue';
import {getEventPartition, invalidatePartitions} from './revisions';

/** Keeps the wall-clock times of upcoming events, and recomputes their instants. */
const moveEventsToZone = async (
  transaction: StoreTransaction,
  zones: {from: string; to: string},
  now: number,
) => {
  const [firstNight] = [
    getNightOf(now, zones.from),
    getNightOf(now, zones.to),
  ].sort();
  const events = await transaction.list(
    queryByField('events', 'night', '>=', firstNight),
  );
  for (const event of events) {
    const schedule = resolveSchedule(event, zones.to);
    const slots = event.slots.map((slot, index) => ({
      ...slot,
      ...schedule.slots[index],
    }));
    transaction.update('events', event.id, {
      ...schedule,
      slots,
      // Calendar apps take new times only with a higher SEQUENCE, which this is.
      version: event.version + 1,
      updatedAt: now,
    });
  }
  invalidatePartitions(transaction, events.map(getEventPartition));
};

export const saveVenue: CallDefinition<'saveVenue'> = {
  access: 'staff',
  handle: async ({db, getNow}, {version, ...fields}) => {
    if (!Intl.supportedValuesOf('currency').includes(fields.currency)) {
      throw createInvalidFieldError(
        'currency',
        `${fields.currency} isn’t a currency code. Try one like USD or EUR.`,
      );
    }

    await runTransaction(db, async transaction => {
      const previous = await readVenueSettings(transaction);
      const settings = {...previous, ...fields};
      if (stringifyStable(settings) === stringifyStable(previous)) {
        return;
      }
      if (version !== undefined && version !== previous.version) {
        throw new CallError('changed-meanwhile');
      }
      if (settings.timeZone !== previous.timeZone) {
        const zones = {from: previous.timeZone, to: settings.timeZone};
        await moveEventsToZone(transaction, zones, getNow());
      }
      transaction.merge('venue', CATALOGUE_ID, {
        settings: {...settings, version: previous.version + 1},
      });
    });
  },
};
