import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { usage } from '../../config/privacy';
import { BUNDLE_ID, TEAM_ID, type Build } from './workspace';

type Plist = Record<string, unknown>;

const APP_GROUP = { 'com.apple.security.application-groups': [`group.${BUNDLE_ID}`] };
const HEALTH = { 'com.apple.developer.healthkit': true };

const readPlist = (path: string): Plist => ({ ...plist.parse(readFileSync(path, 'utf8')) });

function openTarget(ios: string, name: string) {
  const project = XcodeProject.open(join(ios, 'WalkMap.xcodeproj/project.pbxproj'));
  const target = project.rootObject.props.targets.find((found) => found.props.name === name);
  assert.ok(PBXNativeTarget.is(target), `there is no target ${name}`);
  const settings = target.getDefaultConfiguration().props.buildSettings;
  assert.equal(settings.DEVELOPMENT_TEAM, TEAM_ID);
  return {
    settings,
    info: readPlist(join(ios, settings.INFOPLIST_FILE)),
    entitlements: readPlist(join(ios, String(settings.CODE_SIGN_ENTITLEMENTS))),
    embeds: target.props.buildPhases
      .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path)),
  };
}

/** Each permission that a target may ask for, with the reason that it gives. */
function permissions(info: Plist): Plist {
  const entries = Object.entries(info).flatMap(([key, reason]) => {
    const name = /^NS(\w+)UsageDescription$/.exec(key)?.[1];
    return name ? [[name, reason] as const] : [];
  });
  return Object.fromEntries(entries);
}

export function checkApp(ios: string, build: Build) {
  const { info, entitlements, embeds, settings } = openTarget(ios, 'WalkMap');
  assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, BUNDLE_ID);
  assert.deepEqual(embeds, ['ExpoWidgetsTarget.appex', 'WalkMapWatch.app']);
  assert.deepEqual(permissions(info), {
    LocationWhenInUse: usage.location,
    LocationAlways: usage.locationAlways,
    LocationAlwaysAndWhenInUse: usage.locationAlways,
    Motion: usage.motion,
    HealthShare: usage.healthRead,
    HealthUpdate: usage.healthWrite,
    PhotoLibrary: usage.photos,
    PhotoLibraryAdd: usage.savePhotos,
    Camera: usage.camera,
    Microphone: usage.microphone,
  });
  assert.deepEqual(entitlements, {
    ...APP_GROUP,
    ...HEALTH,
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': [`iCloud.${BUNDLE_ID}`],
    'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${BUNDLE_ID}`],
    ...(!build.isRelease && { 'com.apple.developer.weatherkit': true }),
  });
  assert.deepEqual(info.UIBackgroundModes, ['location']);
  assert.equal(info.NSSupportsLiveActivities, true);
  assert.ok(info.UIApplicationSceneManifest, 'the app does not use scenes');
  assert.match(JSON.stringify(info.CFBundleURLTypes), /"walkmap"/);
  assert.match(JSON.stringify(info.CFBundleDocumentTypes), /"com\.topografix\.gpx"/);
  assert.equal(readPlist(join(ios, 'WalkMap/PrivacyInfo.xcprivacy')).NSPrivacyTracking, false);

  const mentions = (file: string, text: string) =>
    readFileSync(join(ios, file), 'utf8').includes(text);
  assert.equal(mentions('Podfile', 'react-native-maps/Google'), build.mapsKey !== '');
  assert.equal(
    mentions('WalkMap/AppDelegate.swift', `provideAPIKey("${build.mapsKey}")`),
    build.mapsKey !== '',
  );
}

export function checkWidget(ios: string) {
  const { info, entitlements, settings } = openTarget(ios, 'ExpoWidgetsTarget');
  assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `${BUNDLE_ID}.widgets`);
  assert.deepEqual(entitlements, APP_GROUP);
  assert.match(JSON.stringify(info.NSExtension), /com\.apple\.widgetkit-extension/);
  assert.match(
    readFileSync(join(ios, 'ExpoWidgetsTarget/index.swift'), 'utf8'),
    /WidgetLiveActivity\(\)/,
  );
}

export function checkWatch(ios: string) {
  const { info, entitlements, settings } = openTarget(ios, 'WalkMapWatch');
  assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `${BUNDLE_ID}.watch`);
  assert.equal(settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, BUNDLE_ID);
  assert.deepEqual(entitlements, HEALTH);
  assert.deepEqual(Object.keys(permissions(info)), [
    'HealthShare',
    'HealthUpdate',
    'LocationWhenInUse',
  ]);
  assert.deepEqual(info.WKBackgroundModes, ['workout-processing']);
  // Core Location ends an app that asks for background fixes without this.
  assert.deepEqual(info.UIBackgroundModes, ['location']);
}
