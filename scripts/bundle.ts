import {checkAutolinking} from './bundle/autolinking';
import {runCodegen} from './bundle/codegen';
import {buildFunctions} from './bundle/functionsBundle';
import {checkFunctionsLoad} from './bundle/functionsLoad';
import {buildPhoneBundle} from './bundle/phoneBundle';
import {PLATFORMS} from './bundle/project';

const buildRelease = async (): Promise<void> => {
  await buildFunctions();
  checkFunctionsLoad();
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    runCodegen(platform);
    buildPhoneBundle(platform);
  }
};

buildRelease().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
