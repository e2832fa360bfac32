// Usage: npm test [-- <suite>[,<suite>] [arguments for the runner]]
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {runWithStack} from '../stack/runStack';

const JEST = 'node_modules/jest/bin/jest.js';
const PLAYWRIGHT = 'node_modules/@playwright/test/cli.js';

const SUITES: Record<string, string[]> = {
  unit: [JEST, '--selectProjects=unit', '--runInBand'],
  phone: [JEST, '--selectProjects', 'ios', 'android', '--runInBand'],
  rules: [JEST, '--selectProjects=rules', '--runInBand'],
  functions: [JEST, '--selectProjects=functions', '--runInBand'],
  browser: [PLAYWRIGHT, 'test', '--project=browser', '--reporter=list'],
  layout: [PLAYWRIGHT, 'test', '--project=layout', '--reporter=list'],
};

/** Groups of about equal duration, which run at once on a stack each. */
const PARALLEL_GROUPS = ['unit,rules,functions,phone,layout', 'browser'];

const runNode = async (nodeArguments: string[], env = process.env) => {
  const child = spawn(process.execPath, nodeArguments, {env, stdio: 'inherit'});
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return {isSuccess: exitCode === 0};
};

const runSuites = (names: string[], runnerArguments: string[]) => {
  const commands = names.map(name => {
    const command = SUITES[name];
    if (!command) {
      const expected = Object.keys(SUITES).join(', ');
      throw new Error(`Unknown suite "${name}". Expected one of: ${expected}`);
    }
    return {name, nodeArguments: [...command, ...runnerArguments]};
  });

  return runWithStack({previewMode: 'development'}, async settings => {
    const env = {
      ...process.env,
      NODE_ENV: 'test',
      HOUSELIGHTS_STACK: JSON.stringify(settings),
    };
    const failedNames: string[] = [];
    for (const {name, nodeArguments} of commands) {
      if (!(await runNode(nodeArguments, env)).isSuccess) {
        failedNames.push(name);
      }
    }
    if (failedNames.length > 0) {
      throw new Error(`Failed suites: ${failedNames.join(', ')}`);
    }
  });
};

const runAllGroups = async () => {
  process.on('SIGTERM', () => process.exit(1));
  const results = await Promise.all(
    PARALLEL_GROUPS.map(group =>
      runNode([...process.execArgv, __filename, group]),
    ),
  );
  const isSuccess = results.every(result => result.isSuccess);
  console.log(isSuccess ? 'Every suite passed.' : 'A suite failed: see above.');
  process.exitCode = isSuccess ? 0 : 1;
};

const [suiteNames, ...extraArguments] = process.argv.slice(2);
if (suiteNames) {
  runSuites(suiteNames.split(','), extraArguments);
} else {
  runAllGroups();
}
