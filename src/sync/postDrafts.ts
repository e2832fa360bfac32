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

  return {
    editDraft: changes => {
      const draft = getDraft();
      // The server ignores a repeat's content, so an edit here would be lost.
      if (!draft.isUnconfirmed) {
        store.save({...draft, ...changes});
      }
    },

    publishDraft: async onUploadProgress => {
      const draft = getDraft();
      const {postId, text} = draft;
      // Signing out clears the draft, and a late result must not restore it.
      const saveProgress = async (changes: Partial<PostDraft>) => {
        if (store.getState()?.postId !== postId) {
          throw new CallError('signed-out');
        }
        await store.save({...draft, ...changes});
      };

      const photoUrl =
        draft.photoUrl ?? (await uploadPhoto(draft.photoUri, onUploadProgress));
      await saveProgress({photoUrl, isUnconfirmed: true});
      try {
        await api.call('createPost', {postId, text, photoUrl});
      } catch (error) {
        if (isFinalRejection(error)) {
          await saveProgress({photoUrl: null, isUnconfirmed: false});
          await deleteUpload(photoUrl);
        }
        throw error;
      }
      await store.clear();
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
      await store.clear();
    },
  };
};
