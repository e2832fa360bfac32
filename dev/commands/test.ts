// Usage: npm test [-- <suite> [arguments for its runner]]
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {runWithStack} from '../stack/runStack';

const SUITES: Record<string, string[]> = {
  unit: ['jest', '--selectProjects=unit', '--ci'],
  phone: ['jest', '--selectProjects', 'ios', 'android', '--runInBand'],
  rules: ['jest', '--selectProjects=rules', '--runInBand'],
  functions: ['jest', '--selectProjects=functions', '--runInBand'],
  browser: ['playwright', 'test'],
};

const [suiteName, ...runnerArguments] = process.argv.slice(2);
const suites = Object.entries(SUITES).filter(
  ([name]) => !suiteName || name === suiteName,
);
if (suites.length === 0) {
  throw new Error(
    `Unknown suite "${suiteName}". Expected one of: ${Object.keys(SUITES).join(
      ', ',
    )}`,
  );
}

runWithStack({previewMode: 'development'}, async settings => {
  const env = {
    ...process.env,
    NODE_ENV: 'test',
    HOUSELIGHTS_STACK: JSON.stringify(settings),
  };
  const failedSuites: string[] = [];
  for (const [name, command] of suites) {
    const runner = spawn(
      'npx',
      ['--no', '--', ...command, ...runnerArguments],
      {env, stdio: 'inherit'},
    );
    process.once('exit', () => runner.kill());
    const [exitCode] = await once(runner, 'exit');
    if (exitCode !== 0) {
      failedSuites.push(name);
    }
  }
  if (failedSuites.length > 0) {
    throw new Error(`Failed suites: ${failedSuites.join(', ')}`);
  }
});
