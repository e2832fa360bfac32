import {CallError, createInvalidFieldError} from '../../../domain/callError';
import type {CallDefinition} from '../core/callDefinition';
import {getRateLimit} from '../core/rateLimits';
import {runTransaction} from '../core/store';
import {readVenueSettings} from '../core/venue';
import {composeEventPush, describeEventTime} from './eventPushes';
import {enqueuePush} from './pushJobs';

export const tellFans: CallDefinition<'tellFans'> = {
  access: 'staff',
  handle: (context, {eventId}) =>
    runTransaction(context.db, async transaction => {
      // The limit also stops a double tap or a retry from sending twice.
      const rateLimit = getRateLimit('fanAlerts', eventId);
      const [event, window] = await transaction.getAll(
        ['events', eventId],
        ['rateLimits', rateLimit.id],
      );
      const now = context.getNow();
      if (!event) {
        throw new CallError('not-found');
      }
      if (event.status === 'cancelled' || event.endsAt <= now) {
        throw createInvalidFieldError(
          'eventId',
          'This show is cancelled or over.',
        );
      }

      const venue = await readVenueSettings(transaction);
      const message = composeEventPush(
        event,
        event.title,
        describeEventTime(event, venue),
      );
      const isQueued = enqueuePush(
        context,
        transaction,
        {type: 'all'},
        message,
      );
      if (isQueued) {
        transaction.set('rateLimits', rateLimit.consume(window, now));
      }
      return {isQueued};
    }),
};
