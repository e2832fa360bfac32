export const REPORT_REASONS = ['spam', 'unkind', 'explicit', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export type ReviewStatus = 'pending' | 'reviewed';

export interface Post {
  id: string;
  authorId: string;
  authorName: string;
  text: string;
  photoUrl: string | null;
  status: 'visible' | 'hidden' | 'deleted';
  reportCount: number;
  /** Null for a post that was never reported or moderated. */
  reviewStatus: ReviewStatus | null;
  reviewChangedAt: number | null;
  createdAt: number;
}

export interface Report {
  id: string;
  postId: string;
  /** Null once the reporter deletes their account. */
  reporterId: string | null;
  reason: ReportReason;
  createdAt: number;
}

/** The id is the muted user's. */
export interface Mute {
  id: string;
  displayName: string;
  createdAt: number;
}

export interface BlockedWords {
  id: string;
  words: string[];
}
