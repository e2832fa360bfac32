import {CallError} from '../../../domain/callError';
import type {Post} from '../../../domain/wall/types';

export const requirePost = (post: Post | null): Post => {
  if (!post || post.status === 'deleted') {
    throw new CallError('not-found', {
      userMessage: 'That post has been deleted.',
    });
  }
  return post;
};
