import type {Auth, UserRecord} from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import {MAGIC_LINK_MINUTES} from '../../../domain/accounts/schemas';
import {CallError} from '../../../domain/callError';
import {queryByField} from '../../../domain/queries';
import {HOUR_MS, MINUTE_MS} from '../../../domain/time/durations';
import type {CallDefinition} from '../core/callDefinition';
import {createHashId} from '../core/hash';
import {getRateLimit} from '../core/rateLimits';
import {generateSecret} from '../core/secrets';
import {buildQuery, createReader, runTransaction} from '../core/store';
import {readVenueSettings} from '../core/venue';
import type {MailMessage} from '../services/MailService';
import type {ServerContext} from '../services/ServerServices';
import {findOrCreateUser, findUserByEmail} from './authUsers';

const SECRET_LENGTH = 43;
const MAX_SIGN_UP_LINKS_PER_HOUR = 500;

const hasReachedSignUpLimit = async ({db, getNow}: ServerContext) => {
  const since = new Date(getNow() - HOUR_MS);
  const spec = queryByField('magicLinks', 'signUpRequestedAt', '>', since);
  const snapshot = await buildQuery(db, spec).count().get();
  return snapshot.data().count >= MAX_SIGN_UP_LINKS_PER_HOUR;
};

const composeMail = (
  to: string,
  venueName: string,
  url: string,
): MailMessage => ({
  to,
  subject: `Your sign-in link for ${venueName}`,
  text: [
    `Open this link on your phone to sign in to ${venueName}:`,
    url,
    `It works once, for ${MAGIC_LINK_MINUTES} minutes. If you didn’t ask for it, ignore this email.`,
  ].join('\n\n'),
});

/** Responds identically for known and unknown addresses. */
export const requestMagicLink: CallDefinition<'requestMagicLink'> = {
  access: 'anyone',
  handle: async (context, {email}) => {
    const {auth, db, mail} = context;
    if (!mail) {
      throw new CallError('mail-unavailable');
    }
    const [authUser, venue, isAtSignUpLimit] = await Promise.all([
      findUserByEmail(auth, email),
      readVenueSettings(createReader(db)),
      hasReachedSignUpLimit(context),
    ]);
    const shouldSend = authUser !== null || !isAtSignUpLimit;
    const token = generateSecret(SECRET_LENGTH);
    const rateLimit = getRateLimit('magicLinks', email);

    await runTransaction(db, async transaction => {
      const window = await transaction.get('rateLimits', rateLimit.id);
      const now = context.getNow();
      transaction.set('rateLimits', rateLimit.consume(window, now));
      if (shouldSend) {
        transaction.set('magicLinks', {
          id: createHashId(token),
          emailHash: createHashId(email),
          signUpRequestedAt: authUser ? null : now,
          expiresAt: now + MAGIC_LINK_MINUTES * MINUTE_MS,
          deleteAt: now + HOUR_MS,
        });
      }
    });

    if (!shouldSend) {
      logger.warn(
        `Magic link not sent: over ${MAX_SIGN_UP_LINKS_PER_HOUR} requests per hour for addresses without an account`,
      );
      return;
    }
    const url = `${context.getFunctionsUrl()}/openMagicLink?token=${token}`;
    await mail.send(composeMail(email, venue.name, url)).catch(error => {
      logger.error('MailService.send failed for a magic link', error);
      throw new CallError('mail-unavailable');
    });
  },
};

/**
 * Anyone can register an address that they do not own, so verifying it revokes
 * the earlier password and sessions. Returns true if there was a password.
 */
const verifyEmailOwner = async (auth: Auth, authUser: UserRecord) => {
  if (authUser.emailVerified) {
    return false;
  }
  // Unlinking the password provider can clear the email too, so overwrite it.
  await auth.updateUser(authUser.uid, {
    emailVerified: true,
    password: generateSecret(SECRET_LENGTH),
  });
  await auth.revokeRefreshTokens(authUser.uid);
  return authUser.providerData.some(
    provider => provider.providerId === 'password',
  );
};

export const redeemMagicLink: CallDefinition<'redeemMagicLink'> = {
  access: 'anyone',
  handle: async (context, {email, token}) => {
    await runTransaction(context.db, async transaction => {
      const link = await transaction.get('magicLinks', createHashId(token));
      if (
        link?.emailHash !== createHashId(email) ||
        link.expiresAt <= context.getNow()
      ) {
        throw new CallError('link-expired');
      }
      transaction.delete('magicLinks', link.id);
    });

    const authUser = await findOrCreateUser(context.auth, email);
    // Signing fails without an IAM role, and must do so before the password goes.
    const customToken = await context.auth.createCustomToken(authUser.uid);
    const passwordRemoved = await verifyEmailOwner(context.auth, authUser);
    return {customToken, passwordRemoved};
  },
};
