import {
  CallError,
  hasErrorReason,
  isFinalRejection,
} from '../../domain/callError';
import type {CallsApi} from '../api/calls';
import type {PostDraft} from '../db/localData';
import type {PersistedStore} from '../db/persistedStore';
import type {MediaStore} from '../services/MediaStore';
import {generateId} from '../utils/generateId';
import {ignoreError} from '../utils/ignoreError';

export interface PostDrafts {
  editDraft(changes: Partial<Pick<PostDraft, 'text' | 'photoUri'>>): void;
  /** Uploads the photo and creates the post. A retry repeats neither. */
  publishDraft(onUploadProgress: (fraction: number) => void): Promise<void>;
  discardDraft(): Promise<void>;
}

export const createPostDrafts = (
  api: Pick<CallsApi, 'call'>,
  media: MediaStore | null,
  store: PersistedStore<PostDraft | null>,
): PostDrafts => {
  const publicationsInFlight = new Map<string, Promise<void>>();

  const getDraft = (): PostDraft =>
    store.getState() ?? {
      postId: generateId(),
      text: '',
      photoUri: null,
      photoUrl: null,
      isUnconfirmed: false,
    };

  const uploadPhoto = async (
    uri: string | null,
    onProgress: (fraction: number) => void,
  ) => {
    try {
      return uri && media
        ? await media.upload({uri, mimeType: 'image/jpeg'}, onProgress)
        : null;
    } catch {
      throw new CallError('no-response', {
        userMessage:
          'The photo didn’t upload, so nothing was posted. Try again.',
      });
    }
  };

  const deleteUpload = async (photoUrl: string | null) => {
    if (photoUrl) {
      await media?.delete(photoUrl).catch(ignoreError);
    }
  };

  // The draft may be discarded, or cleared by a sign-out, during any request.
  const isCurrentDraft = (postId: string) =>
    store.getState()?.postId === postId;

  const clearDraft = async (postId: string) => {
    if (isCurrentDraft(postId)) {
      await store.clear();
    }
  };

  const sendDraft = async (
    draft: PostDraft,
    onUploadProgress: (fraction: number) => void,
  ) => {
    const {postId, text} = draft;
    const photoUrl =
      draft.photoUrl ?? (await uploadPhoto(draft.photoUri, onUploadProgress));
    if (!isCurrentDraft(postId)) {
      await deleteUpload(photoUrl);
      throw new CallError('signed-out');
    }

    await store.save({...draft, photoUrl, isUnconfirmed: true});
    try {
      await api.call('createPost', {postId, text, photoUrl});
    } catch (error) {
      if (isFinalRejection(error)) {
        if (isCurrentDraft(postId)) {
          await store.save({...draft, photoUrl: null, isUnconfirmed: false});
        }
        await deleteUpload(photoUrl);
      }
      throw error;
    }
    await clearDraft(postId);
  };

  return {
    editDraft: changes => {
      const draft = getDraft();
      // The server ignores a repeat's content, so an edit here would be lost.
      if (!draft.isUnconfirmed) {
        store.save({...draft, ...changes});
      }
    },

    publishDraft: onUploadProgress => {
      const draft = getDraft();
      const publication =
        publicationsInFlight.get(draft.postId) ??
        sendDraft(draft, onUploadProgress).finally(() =>
          publicationsInFlight.delete(draft.postId),
        );
      publicationsInFlight.set(draft.postId, publication);
      return publication;
    },

    discardDraft: async () => {
      const {postId, photoUrl, isUnconfirmed} = getDraft();
      if (isUnconfirmed) {
        await api.call('deletePost', {postId}).catch(error => {
          if (!hasErrorReason(error, 'not-found')) {
            throw error;
          }
        });
      }
      await deleteUpload(photoUrl);
      await clearDraft(postId);
    },
  };
};
