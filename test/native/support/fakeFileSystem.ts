import {jest} from '@jest/globals';

/** Maps each absolute path to its content, one character per byte. */
export const fileContents = new Map<string, string>();

export const CachesDirectoryPath = '/app/Caches';
export const DocumentDirectoryPath = '/app/Documents';

const getContent = (path: string): string => {
  const content = fileContents.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
};

export const mkdir = jest.fn(async (_path: string, _options: object) => {});

export const exists = async (path: string): Promise<boolean> =>
  fileContents.has(path);

export const readFile = async (path: string): Promise<string> =>
  getContent(path);

export const readDir = async (
  directory: string,
): Promise<{name: string; path: string}[]> =>
  [...fileContents.keys()]
    .filter(path => path.startsWith(`${directory}/`))
    .map(path => ({name: path.slice(directory.length + 1), path}));

export const unlink = async (path: string): Promise<void> => {
  if (!fileContents.delete(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
};

export const moveFile = async (
  sourcePath: string,
  destinationPath: string,
): Promise<void> => {
  if (fileContents.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  fileContents.set(destinationPath, getContent(sourcePath));
  fileContents.delete(sourcePath);
};

export const downloadFile = jest.fn(
  ({fromUrl, toFile}: {fromUrl: string; toFile: string}) => {
    fileContents.set(toFile, `content of ${fromUrl}`);
    return {jobId: 1, promise: Promise.resolve({statusCode: 200})};
  },
);

export const stopDownload = jest.fn();
