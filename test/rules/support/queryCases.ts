import * as queries from '../../../domain/queries';

const NIGHT = '2027-01-15';

/** Their arguments decide their shape, so their callers' queries are tested instead. */
const GENERIC_BUILDERS = ['queryAll', 'queryByField'];

/** Per builder: its least privileged caller, and sample arguments. */
const BUILDER_SAMPLES = {
  queryMonthEvents: ['guest', '2027-01'],
  queryPastEvents: ['guest', NIGHT],
  queryPastEventsByPrefix: ['guest', 'mo', NIGHT],
  queryUpcomingArtistEvents: ['server', 'artist', NIGHT],
  queryPastArtistEvents: ['guest', 'artist', NIGHT],
  queryArtistsByPrefix: ['guest', 'mo'],
  queryMemberTxns: ['owner', 'owner'],
  queryNightTxns: ['staff', NIGHT],
  queryNightTxnsByStaff: ['staff', NIGHT, 'staff'],
  queryTalliesOverCount: ['staff', NIGHT],
  queryTalliesOverPoints: ['staff', NIGHT],
  queryVisiblePosts: ['guest'],
  queryVisibleAuthorPosts: ['owner', 'otherMember'],
  queryPostsByReview: ['staff', 'pending'],
  queryMemberReports: ['server', 'post', 'owner'],
  querySentAnnouncements: ['guest', ['all']],
  queryOptedInVips: ['server', 'announcements'],
};

/** One case per export of domain/queries.ts. */
export const BUILDER_CASES = Object.entries(queries)
  .filter(([name]) => !GENERIC_BUILDERS.includes(name))
  .map(([name, buildSpec]) => {
    if (!BUILDER_SAMPLES[name]) {
      throw new Error(`BUILDER_SAMPLES has no entry for ${name}`);
    }
    const [caller, ...sampleArguments] = BUILDER_SAMPLES[name];
    return {name, caller, spec: buildSpec(...sampleArguments)};
  });
