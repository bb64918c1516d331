import { IOSConfig, withDangerousMod, withXcodeProject, XML, type ConfigPlugin } from 'expo/config-plugins';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import englishCore from '../src/locales/en/core.json';
import englishWidget from '../src/locales/en/widget.json';
import spanishCore from '../src/locales/es/core.json';
import spanishWidget from '../src/locales/es/widget.json';
import { WIDGET_TARGET_NAME } from './identifiers';

const STRING_CATALOG_NAME = 'Localizable.xcstrings';
const RESOURCE_GROUP_NAME = 'WidgetResources';
export const ANDROID_DESCRIPTION_RESOURCE = 'widget_description';

function pickText({ areas }: typeof englishCore, widget: typeof englishWidget) {
  const { description, show, selection, needsYou } = widget;
  const { calendar, tasks, routines, timers } = areas;
  return { description, show, selection, needsYou, calendar, tasks, routines, timers };
}

/** The text of the widget gallery and of the configuration sheet, which the system draws. */
export const WIDGET_TEXT = {
  en: pickText(englishCore, englishWidget),
  es: pickText(spanishCore, spanishWidget),
};

/** The generated Swift uses the English text as its localization keys. */
function buildStringCatalog() {
  const names = Object.keys(WIDGET_TEXT.en) as (keyof typeof WIDGET_TEXT.en)[];
  const strings = names.map((name) => [
    WIDGET_TEXT.en[name],
    {
      extractionState: 'manual',
      localizations: { es: { stringUnit: { state: 'translated', value: WIDGET_TEXT.es[name] } } },
    },
  ]);
  return { sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0' };
}

const withIosTranslations: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const catalogPath = path.join(WIDGET_TARGET_NAME, STRING_CATALOG_NAME);
    writeFileSync(
      path.join(modConfig.modRequest.platformProjectRoot, catalogPath),
      JSON.stringify(buildStringCatalog(), null, 2),
    );
    if (!project.hasFile(catalogPath)) {
      const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET_NAME);
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, RESOURCE_GROUP_NAME);
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project,
        targetUuid,
        filepath: catalogPath,
        groupName: RESOURCE_GROUP_NAME,
        isBuildFile: true,
      });
    }
    return modConfig;
  });

const withAndroidTranslations: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const [directory, text] of Object.entries({
        values: WIDGET_TEXT.en,
        'values-b+es': WIDGET_TEXT.es,
      })) {
        await XML.writeXMLAsync({
          path: path.join(resourceDirectory, directory, 'widget.xml'),
          xml: {
            resources: { string: [{ $: { name: ANDROID_DESCRIPTION_RESOURCE }, _: text.description }] },
          },
        });
      }
      return modConfig;
    },
  ]);

export const withWidgetTranslations: ConfigPlugin = (config) =>
  withIosTranslations(withAndroidTranslations(config));
