import {FieldValue} from 'firebase-admin/firestore';
import type {CollectionName, Documents} from '../../../domain/documents';
import {queryByField} from '../../../domain/queries';
import type {QuerySpec} from '../../../domain/querySpec';
import type {Parties} from '../../../domain/rewards/types';
import {createHashId} from '../core/hash';
import {deleteUnusedMedia} from '../core/media';
import {getRateLimit} from '../core/rateLimits';
import {commitWrites, createReader} from '../core/store';
import {getAdjustId} from '../rewards/recordTxn';
import type {ServerContext} from '../services/ServerServices';

const PAGE_SIZE = 400;

/** `processPage` must make its documents stop matching `spec`. */
const drainQuery = async <Name extends CollectionName>(
  {db}: ServerContext,
  spec: QuerySpec<Name>,
  processPage: (documents: Array<Documents[Name]>) => Promise<unknown>,
) => {
  let documents;
  do {
    documents = await createReader(db).list(spec, PAGE_SIZE);
    if (documents.length > 0) {
      await processPage(documents);
    }
  } while (documents.length === PAGE_SIZE);
};

const deleteMatches = (
  context: ServerContext,
  spec: QuerySpec<CollectionName>,
) =>
  drainQuery(context, spec, documents =>
    commitWrites(context.db, writer =>
      documents.forEach(({id}) => writer.delete(spec.collection, id)),
    ),
  );

const updateMatches = (
  context: ServerContext,
  spec: QuerySpec<CollectionName>,
  fields: object,
) =>
  drainQuery(context, spec, documents => {
    const batch = context.db.batch();
    const collection = context.db.collection(spec.collection);
    documents.forEach(({id}) => batch.update(collection.doc(id), fields));
    return batch.commit();
  });

/** A post outlives its photo, so a repeat can still find an undeleted file. */
const deletePosts = (context: ServerContext, userId: string) =>
  drainQuery(
    context,
    queryByField('posts', 'authorId', '==', userId),
    async posts => {
      await commitWrites(context.db, writer =>
        posts.forEach(({id}) =>
          writer.update('posts', id, {status: 'deleted', reviewStatus: null}),
        ),
      );
      await deleteUnusedMedia(
        context,
        posts.flatMap(post => post.photoUrl ?? []),
      );
      await commitWrites(context.db, writer =>
        posts.forEach(({id}) => writer.delete('posts', id)),
      );
    },
  );

/** Also clears the free-text notes of their undos, which may name the user. */
const anonymizeTxns = (
  context: ServerContext,
  spec: QuerySpec<'pointTxns'>,
  parties: Partial<Parties>,
) =>
  drainQuery(context, spec, txns =>
    commitWrites(context.db, writer => {
      for (const {id, undoneAt} of txns) {
        writer.update('pointTxns', id, {...parties, note: null});
        if (undoneAt !== null) {
          writer.update('pointTxns', getAdjustId(id), {note: null});
        }
      }
    }),
  );

/** Deletes or anonymises everything about a user except their profile. */
export const eraseUserData = async (
  context: ServerContext,
  userId: string,
  email: string,
): Promise<void> => {
  const queryByUser = <Name extends CollectionName>(
    collection: Name,
    field: string,
  ) => queryByField(collection, field, '==', userId);
  const anonymousMember = {userId: null, memberName: null};
  const anonymousStaff = {staffId: null, staffName: null};

  // Tokens go first: without one, no new scan of this member can commit.
  await deleteMatches(context, queryByUser('qrTokens', 'userId'));

  await Promise.all([
    deletePosts(context, userId),
    deleteMatches(context, queryByUser('scans', 'userId')),
    deleteMatches(context, queryByUser('pushRegistrations', 'userId')),
    deleteMatches(context, queryByUser('pushJobs', 'audience.userId')),
    deleteMatches(
      context,
      queryByField('magicLinks', 'emailHash', '==', createHashId(email)),
    ),
    anonymizeTxns(context, queryByUser('pointTxns', 'userId'), anonymousMember),
    anonymizeTxns(context, queryByUser('pointTxns', 'staffId'), anonymousStaff),
    updateMatches(
      context,
      queryByUser('awardTallies', 'userId'),
      anonymousMember,
    ),
    updateMatches(
      context,
      queryByUser('awardTallies', 'staffId'),
      anonymousStaff,
    ),
    updateMatches(
      context,
      queryByUser('staffTotals', 'staffId'),
      anonymousStaff,
    ),
    // These are other members' scans, which an undo still needs.
    updateMatches(context, queryByUser('scans', 'staffId'), {staffId: null}),
    updateMatches(context, queryByUser('reports', 'reporterId'), {
      reporterId: null,
    }),
    updateMatches(
      context,
      queryByField('users', 'blocks', 'array-contains', userId),
      {
        blocks: FieldValue.arrayRemove(userId),
      },
    ),
    commitWrites(context.db, writer => {
      writer.delete('mutes', userId);
      writer.delete('rateLimits', getRateLimit('magicLinks', email).id);
      for (const name of ['qrTokens', 'wrongCodes', 'posts'] as const) {
        writer.delete('rateLimits', getRateLimit(name, userId).id);
      }
    }),
  ]);
};
