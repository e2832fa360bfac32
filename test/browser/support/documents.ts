import {existsSync, readdirSync} from 'node:fs';
import {queryAll} from '../../../domain/queries';
import {createReader} from '../../../functions/src/core/store';
import {stackSettings} from '../../support/stack';

export const readDocument = (backend, collection, id) =>
  createReader(backend.context.db).get(collection, id);

export const listDocuments = (backend, collection) =>
  createReader(backend.context.db).list(queryAll(collection));

export const listFieldValues = async (backend, collection, field) =>
  (await listDocuments(backend, collection)).map(document => document[field]);

export const listMediaFiles = () =>
  existsSync(stackSettings.mediaDirectory)
    ? readdirSync(stackSettings.mediaDirectory, {recursive: true})
        .filter(name => name.includes('.'))
        .map(name => `${stackSettings.mediaDirectory}/${name}`)
    : [];
