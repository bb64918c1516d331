import {
  IOSConfig,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import spanishTables from '../modules/mirador-voice/intents/es.json';
import { APPLICATION_ID } from './identifiers';

const INTENT_DIRECTORY = 'modules/mirador-voice/intents';
const LANGUAGES = ['en', 'es'];
const LAUNCH_STATEMENT =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const REGISTER_STATEMENT = 'registerIntents()';

/** Stroked in a 48-point circle. */
const SHORTCUT_ICON_PATHS = {
  capture: 'M24,16v16M16,24h16',
  ask: 'M15,16h18v13h-12l-6,5z',
  timer: 'M24,17a8.5,8.5 0,1 0,0.01 0zM24,21v5M21,13h6',
};

function writeOutputFile(filePath: string, contents: string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
}

/** Xcode extracts intent metadata from the app target, so these sources cannot live in the module's pod. */
const withIntentSources: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const { projectRoot, platformProjectRoot } = projectConfig.modRequest;
    const sourceDirectory = path.join(projectRoot, INTENT_DIRECTORY);
    for (const fileName of readdirSync(sourceDirectory).filter((name) => name.endsWith('.swift'))) {
      IOSConfig.XcodeProjectFile.createBuildSourceFile({
        project: projectConfig.modResults,
        nativeProjectRoot: platformProjectRoot,
        filePath: path.join(IOSConfig.XcodeUtils.getProjectName(projectRoot), fileName),
        fileContents: readFileSync(path.join(sourceDirectory, fileName), 'utf8'),
        overwrite: true,
      });
    }
    return projectConfig;
  });

/** The English text in the Swift source is the key of each translation. */
function formatStringsTable(translations: Record<string, string>, language: string): string {
  return Object.entries(translations)
    .map(
      ([english, spanish]) =>
        `${JSON.stringify(english)} = ${JSON.stringify(language === 'es' ? spanish : english)};\n`,
    )
    .join('');
}

/** Xcode validates and trains the phrases only if the target has exactly one AppShortcuts.strings build file. */
function addVariantGroup(project: XcodeProject, fileName: string): void {
  const groupKey = project.pbxCreateVariantGroup(fileName);
  project.addToPbxGroup(groupKey, project.findPBXGroupKey({ name: 'Supporting' }));
  for (const language of LANGUAGES) {
    const { fileRef } = project.addFile(`${language}.lproj/${fileName}`, groupKey);
    project.pbxFileReferenceSection()[fileRef].name = language;
    project.addKnownRegion(language);
  }
  const buildFile = {
    uuid: project.generateUuid(),
    fileRef: groupKey,
    basename: fileName,
    group: 'Resources',
  };
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase({ ...buildFile, target: project.getFirstTarget().uuid });
}

const withIntentTranslations: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults;
    const sourceRoot = IOSConfig.Paths.getSourceRoot(projectConfig.modRequest.projectRoot);
    for (const [tableName, translations] of Object.entries(spanishTables)) {
      const fileName = `${tableName}.strings`;
      for (const language of LANGUAGES) {
        writeOutputFile(
          path.join(sourceRoot, 'Supporting', `${language}.lproj`, fileName),
          formatStringsTable(translations, language),
        );
      }
      if (!project.findPBXVariantGroupKey({ name: fileName })) addVariantGroup(project, fileName);
    }
    return projectConfig;
  });

const withIntentRegistration: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    const { contents } = delegateConfig.modResults;
    if (contents.includes(REGISTER_STATEMENT)) return delegateConfig;
    if (!contents.includes(LAUNCH_STATEMENT)) {
      throw new Error(`AppDelegate.swift must contain the statement "${LAUNCH_STATEMENT}"`);
    }
    delegateConfig.modResults.contents = contents.replace(
      LAUNCH_STATEMENT,
      `${REGISTER_STATEMENT}\n    ${LAUNCH_STATEMENT}`,
    );
    return delegateConfig;
  });

const withHandoff: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSUserActivityTypes = [`${APPLICATION_ID}.record`];
    return plistConfig;
  });

function formatShortcutIcon(pathData: string): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#000000" android:pathData="M24,2a22,22 0,1 0,0.01 0z" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="2.2" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="${pathData}" />
</vector>
`;
}

const withShortcutIcons: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (androidConfig) => {
      const drawableDirectory = path.join(
        androidConfig.modRequest.platformProjectRoot,
        'app/src/main/res/drawable',
      );
      for (const [id, pathData] of Object.entries(SHORTCUT_ICON_PATHS)) {
        writeOutputFile(path.join(drawableDirectory, `shortcut_${id}.xml`), formatShortcutIcon(pathData));
      }
      return androidConfig;
    },
  ]);

const withVoice: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIntentSources,
    withIntentTranslations,
    withIntentRegistration,
    withHandoff,
    withShortcutIcons,
  ]);

export default withVoice;
