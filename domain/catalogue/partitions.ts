// The catalogue is cached in partitions: one per kind, and one per month of events.

export const CATALOGUE_ID = 'catalogue';

const EVENTS_PREFIX = 'events-';

export const getEventsPartition = (month: string): string =>
  EVENTS_PREFIX + month;

/** Returns null for a partition that holds no events. */
export const getPartitionMonth = (partition: string): string | null =>
  partition.startsWith(EVENTS_PREFIX)
    ? partition.slice(EVENTS_PREFIX.length)
    : null;
