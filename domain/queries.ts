// Every Firestore query of the app and the server.
import type {Audience} from './catalogue/types';
import type {CollectionName} from './documents';
import type {PushCategory} from './push/types';
import {defineQuery, type Filter, type QuerySpec} from './querySpec';
import {FLAG_THRESHOLDS} from './rewards/ledger';
import type {ReviewStatus} from './wall/types';

export const queryAll = <Name extends CollectionName>(
  collection: Name,
  orderBy?: QuerySpec<Name>['orderBy'],
): QuerySpec<Name> => defineQuery(collection, [], orderBy);

export const queryByField = <Name extends CollectionName>(
  collection: Name,
  ...filter: Filter
): QuerySpec<Name> => defineQuery(collection, [filter]);

export const queryMonthEvents = (month: string): QuerySpec<'events'> =>
  defineQuery('events', [
    ['night', '>=', `${month}-01`],
    ['night', '<=', `${month}-31`],
  ]);

export const queryPastEvents = (tonight: string): QuerySpec<'events'> =>
  defineQuery('events', [['night', '<', tonight]], ['night', 'desc']);

export const queryPastEventsByPrefix = (
  prefix: string,
  tonight: string,
): QuerySpec<'events'> =>
  defineQuery(
    'events',
    [
      ['searchPrefixes', 'array-contains', prefix],
      ['night', '<', tonight],
    ],
    ['night', 'desc'],
  );

export const queryUpcomingArtistEvents = (
  artistId: string,
  firstNight: string,
): QuerySpec<'events'> =>
  defineQuery(
    'events',
    [
      ['artistIds', 'array-contains', artistId],
      ['night', '>=', firstNight],
    ],
    ['night', 'asc'],
  );

export const queryPastArtistEvents = (
  artistId: string,
  tonight: string,
): QuerySpec<'events'> =>
  defineQuery(
    'events',
    [
      ['artistIds', 'array-contains', artistId],
      ['night', '<', tonight],
    ],
    ['night', 'desc'],
  );

export const queryArtistsByPrefix = (prefix: string): QuerySpec<'artists'> =>
  defineQuery(
    'artists',
    [['searchPrefixes', 'array-contains', prefix]],
    ['sortName', 'asc'],
  );

export const queryMemberTxns = (userId: string): QuerySpec<'pointTxns'> =>
  defineQuery('pointTxns', [['userId', '==', userId]], ['createdAt', 'desc']);

export const queryNightTxns = (night: string): QuerySpec<'pointTxns'> =>
  defineQuery('pointTxns', [['night', '==', night]], ['createdAt', 'desc']);

export const queryNightTxnsByStaff = (
  night: string,
  staffId: string | null,
): QuerySpec<'pointTxns'> =>
  defineQuery(
    'pointTxns',
    [
      ['night', '==', night],
      ['staffId', '==', staffId],
    ],
    ['createdAt', 'desc'],
  );

export const queryTalliesOverCount = (
  night: string,
): QuerySpec<'awardTallies'> =>
  defineQuery('awardTallies', [
    ['night', '==', night],
    ['awardCount', '>', FLAG_THRESHOLDS.awardCount],
  ]);

export const queryTalliesOverPoints = (
  night: string,
): QuerySpec<'awardTallies'> =>
  defineQuery('awardTallies', [
    ['night', '==', night],
    ['pointsAwarded', '>', FLAG_THRESHOLDS.pointsAwarded],
  ]);

export const queryVisiblePosts = (): QuerySpec<'posts'> =>
  defineQuery('posts', [['status', '==', 'visible']], ['createdAt', 'desc']);

export const queryVisibleAuthorPosts = (authorId: string): QuerySpec<'posts'> =>
  defineQuery('posts', [
    ['status', '==', 'visible'],
    ['authorId', '==', authorId],
  ]);

export const queryPostsByReview = (status: ReviewStatus): QuerySpec<'posts'> =>
  defineQuery(
    'posts',
    [['reviewStatus', '==', status]],
    ['reviewChangedAt', 'desc'],
  );

export const queryMemberReports = (
  postId: string,
  reporterId: string,
): QuerySpec<'reports'> =>
  defineQuery('reports', [
    ['postId', '==', postId],
    ['reporterId', '==', reporterId],
  ]);

/** The filters match the security rule, which rejects a broader query. */
export const querySentAnnouncements = (
  audiences: readonly Audience[],
): QuerySpec<'announcements'> =>
  defineQuery(
    'announcements',
    [
      ['audience', 'in', audiences],
      ['sentAt', '>', new Date(0)],
    ],
    ['sentAt', 'desc'],
  );

export const queryOptedInVips = (category: PushCategory): QuerySpec<'users'> =>
  defineQuery('users', [
    [`pushOptIn.${category}`, '==', true],
    ['tier', 'in', ['vip', 'vip_plus']],
  ]);
