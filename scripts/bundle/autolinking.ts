import {runReactNativeCli} from './commands';
import {listNativeLibraries} from './nativeLibraries';
import type {Platform} from './project';

interface CliConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<
    string,
    {platforms: Partial<Record<Platform, object | null>>}
  >;
}

export const checkAutolinking = (platform: Platform): void => {
  const config: CliConfig = JSON.parse(
    runReactNativeCli(['config', `--platform=${platform}`]),
  );
  if (!config.project[platform]) {
    throw new Error(`react-native config found no ${platform} project`);
  }

  const expected = listNativeLibraries(platform);
  const linked = Object.entries(config.dependencies)
    .filter(([, {platforms}]) => platforms[platform])
    .map(([name]) => name);
  const missing = expected.filter(name => !linked.includes(name));
  const unexpected = linked.filter(name => !expected.includes(name));
  if (missing.length > 0 || unexpected.length > 0) {
    throw new Error(
      `Autolinking mismatch on ${platform}: missing [${missing}], unexpected [${unexpected}]`,
    );
  }
  console.log(`${platform}: ${linked.length} libraries autolink`);
};
