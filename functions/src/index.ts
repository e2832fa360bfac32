// The release entry point. docs/going-live.md shows how to inject each service.
import {projectID} from 'firebase-functions/params';
import {APP_LINK_PREFIX, getDeployedFunctionsUrl} from '../../domain/links';
import {createFunctions} from './createFunctions';

module.exports = createFunctions({
  getNow: Date.now,
  getFunctionsUrl: () => getDeployedFunctionsUrl(projectID.value()),
  appLinks: [{label: 'Open Houselights', prefix: APP_LINK_PREFIX}],
  mail: null,
  push: null,
  media: null,
});
