const FILE_SCHEME = 'file://';

export const convertPathToUri = (path: string): string =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** Other schemes, such as Android's `content:`, are returned unchanged. */
export const convertUriToPath = (uri: string): string =>
  uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
