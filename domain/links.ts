export const APP_LINK_PREFIX = 'houselights://';
export const MAGIC_LINK_PATH = 'magic-link';
export const FUNCTIONS_REGION = 'us-central1';

export const getDeployedFunctionsUrl = (projectId: string): string =>
  `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
