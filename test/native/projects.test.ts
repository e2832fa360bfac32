import './support/mockNativeLibraries';
import {expect, test} from '@jest/globals';
import {name as componentName} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {SMALL_ICON_NAME} from '../../src/native/notifications/buildNotification';
import {describeOnPlatform} from './support/describeOnPlatform';
import {
  findCaptures,
  listFileNames,
  readPng,
  readText,
} from './support/projectFiles';

const LINK_SCHEME = 'houselights';
const FONT_DIRECTORY = 'src/assets/fonts';
const PATCH_NAMES = listFileNames('patches', '.patch');

test.each(PATCH_NAMES)('%s states its reason and removal condition', name => {
  expect(readText(`patches/${name}`)).toMatch(/^Why: .+\nRemove when: /s);
});

test.each(PATCH_NAMES)('%s matches a pinned dependency', patchName => {
  const validNames = Object.entries(dependencies).map(
    ([name, pinnedVersion]) =>
      `${name.replace('/', '+')}+${pinnedVersion}.patch`,
  );
  expect(validNames).toContain(patchName);
});

describeOnPlatform('android', () => {
  const mainDirectory = 'android/app/src/main';
  const manifest = readText(`${mainDirectory}/AndroidManifest.xml`);
  const densities = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

  test('the manifest requests only the expected permissions', () => {
    const requestPattern = /"android\.permission\.(\w+)"(?![^>]*"remove")/g;
    expect(findCaptures(manifest, requestPattern)).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the activity handles the link scheme', () => {
    expect(
      findCaptures(manifest, /BROWSABLE" \/>\s*<data android:scheme="(\w+)"/g),
    ).toEqual([LINK_SCHEME]);
  });

  test('backups are disabled', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('the activity starts the registered component', () => {
    expect(
      readText(`${mainDirectory}/java/app/houselights/MainActivity.kt`),
    ).toContain(`getMainComponentName(): String = "${componentName}"`);
  });

  test('the version matches package.json', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
  });

  test('the build applies every Gradle script of the app module', () => {
    const scriptNames = listFileNames('android/app', '.gradle').filter(
      name => name !== 'build.gradle',
    );
    expect(
      findCaptures(readText('android/app/build.gradle'), /apply from: "(.+)"/g),
    ).toEqual(scriptNames);
  });

  test('fonts are copied from the shared directory', () => {
    expect(readText('android/app/fonts.gradle')).toContain(
      `rootProject.file("../${FONT_DIRECTORY}")`,
    );
  });

  const adaptiveLayerNames = findCaptures(
    readText(`${mainDirectory}/res/mipmap-anydpi-v26/ic_launcher.xml`),
    /@mipmap\/(\w+)/g,
  );

  test.each([
    {type: 'mipmap', name: 'ic_launcher', dp: 48},
    ...adaptiveLayerNames.map(name => ({type: 'mipmap', name, dp: 108})),
    {type: 'drawable', name: SMALL_ICON_NAME, dp: 24},
    {type: 'drawable', name: 'launch_logo', dp: 120},
  ])('$name is $dp dp at every density', ({type, name, dp}) => {
    for (const [density, scale] of Object.entries(densities)) {
      const {width, height} = readPng(
        `${mainDirectory}/res/${type}-${density}/${name}.png`,
      );
      expect([width, height]).toEqual([dp * scale, dp * scale]);
    }
  });
});

describeOnPlatform('ios', () => {
  const appDirectory = 'ios/Houselights';
  const iconDirectory = `${appDirectory}/Images.xcassets/AppIcon.appiconset`;
  const project = readText('ios/Houselights.xcodeproj/project.pbxproj');
  const infoPlist = readText(`${appDirectory}/Info.plist`);
  const fontNames = listFileNames(FONT_DIRECTORY, '.ttf');
  const icons: {filename: string; size: string; scale: string}[] = JSON.parse(
    readText(`${iconDirectory}/Contents.json`),
  ).images;

  const getPlistArray = (key: string): string[] =>
    findCaptures(
      infoPlist,
      new RegExp(`<key>${key}</key>(.*?)</array>`, 'gs'),
    ).flatMap(array => findCaptures(array, /<string>(.*)<\/string>/g));

  const getPhaseFileNames = (phase: 'Resources' | 'Sources'): string[] =>
    findCaptures(
      project,
      new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'),
    ).sort();

  test('every object id in the project is defined exactly once', () => {
    const definedIds = findCaptures(project, /^\t\t([0-9A-F]{24}) .*= \{/gm);
    const usedIds = new Set(findCaptures(project, /\b([0-9A-F]{24})\b/g));
    expect(definedIds.sort()).toEqual([...usedIds].sort());
  });

  test('every Swift file is compiled', () => {
    expect(getPhaseFileNames('Sources')).toEqual(
      listFileNames(appDirectory, '.swift'),
    );
  });

  test('every font and resource is copied into the app', () => {
    expect(getPhaseFileNames('Resources')).toEqual(
      [
        ...fontNames,
        'Images.xcassets',
        'LaunchScreen.storyboard',
        'PrivacyInfo.xcprivacy',
      ].sort(),
    );
  });

  test('fonts are referenced in the shared directory', () => {
    expect(project).toContain(`path = ../${FONT_DIRECTORY};`);
  });

  test('every font is registered in Info.plist', () => {
    expect(getPlistArray('UIAppFonts').sort()).toEqual(fontNames);
  });

  test('Info.plist registers the link scheme', () => {
    expect(getPlistArray('CFBundleURLSchemes')).toEqual([LINK_SCHEME]);
  });

  test('Info.plist describes only the expected permissions', () => {
    expect(findCaptures(infoPlist, /<key>NS(\w+)UsageDescription/g)).toEqual([
      'Camera',
      'PhotoLibraryAdd',
      'PhotoLibrary',
    ]);
  });

  test('Info.plist has no App Transport Security exception', () => {
    expect(infoPlist).not.toContain('NSAppTransportSecurity');
  });

  test('the scene starts the registered component', () => {
    expect(readText(`${appDirectory}/SceneDelegate.swift`)).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  test('the version of both configurations matches package.json', () => {
    expect(findCaptures(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });

  test('every app icon has its declared size', () => {
    for (const {filename, size, scale} of icons) {
      const expectedSize = parseFloat(size) * parseFloat(scale);
      const {width, height} = readPng(`${iconDirectory}/${filename}`);
      expect([width, height]).toEqual([expectedSize, expectedSize]);
    }
  });

  test('no app icon has an alpha channel', () => {
    expect(
      icons.filter(
        ({filename}) => readPng(`${iconDirectory}/${filename}`).alpha,
      ),
    ).toEqual([]);
  });
});
