import {buildFunctions} from './bundle/functionsBundle';

buildFunctions().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
