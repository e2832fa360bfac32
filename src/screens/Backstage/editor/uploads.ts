import {createContext, useEffect, useState} from 'react';
import {isFinalRejection} from '../../../../domain/callError';
import {useRuntime} from '../../../context/RuntimeContext';
import {ignoreError} from '../../../utils/ignoreError';

export const UPLOAD_MUTATION_KEY = ['upload'];

/** The URLs that the open editor uploaded and that no document uses. */
export const UnsavedUploadsContext = createContext(new Set<string>());

/** Deletes the uploads that are still unsaved when the editor closes. */
export const useUnsavedUploads = (): Set<string> => {
  const {media} = useRuntime();
  const [urls] = useState(() => new Set<string>());
  useEffect(
    () => () => urls.forEach(url => media?.delete(url).catch(ignoreError)),
    [media, urls],
  );
  return urls;
};

/** Keeps the uploads in `fields`, unless the server definitely rejects the save. */
export const saveWithUploads = async (
  unsavedUrls: Set<string>,
  fields: object,
  save: () => Promise<unknown>,
): Promise<void> => {
  const fieldsText = JSON.stringify(fields);
  const usedUrls = [...unsavedUrls].filter(url =>
    fieldsText.includes(JSON.stringify(url)),
  );
  usedUrls.forEach(url => unsavedUrls.delete(url));
  try {
    await save();
  } catch (error) {
    if (isFinalRejection(error)) {
      usedUrls.forEach(url => unsavedUrls.add(url));
    }
    throw error;
  }
};
