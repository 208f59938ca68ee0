/**
 * The most ids in a student's `batchId in` filter. The rules may look up 10 documents for one
 * query: the account, and an enrollment per batch.
 */
export const MAX_BATCHES_PER_QUERY = 9;
