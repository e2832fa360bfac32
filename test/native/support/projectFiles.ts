import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PNG, type PNGWithMetadata} from 'pngjs';

const resolvePath = (relativePath: string): string =>
  path.resolve(__dirname, '../../..', relativePath);

export const readText = (filePath: string): string =>
  readFileSync(resolvePath(filePath), 'utf8');

export const readPng = (filePath: string): PNGWithMetadata =>
  PNG.sync.read(readFileSync(resolvePath(filePath)));

export const listFileNames = (directory: string, extension: string): string[] =>
  readdirSync(resolvePath(directory))
    .filter(name => name.endsWith(extension))
    .sort();

/** Returns the first capture group of each match. */
export const findCaptures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(match => match[1]!);
