import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WIDGET_NAME } from '../src/platform/widget/widgetName';
import { WIDGET_TARGET_NAME } from './identifiers';

// Relative to ios/.
const QUEUE_SOURCE_PATH = '../modules/mirador-widget-queue/ios/Core/Sources/QueueCore/CheckOffQueue.swift';
const SOURCE_GROUP_NAME = 'WidgetSources';

function insertLineAfter(filePath: string, anchor: string, line: string): void {
  const contents = readFileSync(filePath, 'utf8');
  if (!contents.includes(anchor)) throw new Error(`${filePath} must contain "${anchor}"`);
  writeFileSync(filePath, contents.replace(anchor, `${anchor}\n${line}`));
}

/** Makes the extension that expo-widgets generates queue each press, and pass the queue to the layout. */
export const withWidgetQueue: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targetDirectory = path.join(modConfig.modRequest.platformProjectRoot, WIDGET_TARGET_NAME);
    insertLineAfter(
      path.join(targetDirectory, 'index.swift'),
      'struct ExportWidgets0: WidgetBundle {',
      '  init() { CheckOffQueue.shared.observePresses() }',
    );
    insertLineAfter(
      path.join(targetDirectory, `${WIDGET_NAME}.swift`),
      'getWidgetEnvironment(environment: environment)',
      '    env["checkOffJsons"] = CheckOffQueue.shared.listCheckOffs()',
    );
    if (!project.hasFile(QUEUE_SOURCE_PATH)) {
      const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET_NAME);
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, SOURCE_GROUP_NAME);
      IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
        project,
        targetUuid,
        filepath: QUEUE_SOURCE_PATH,
        groupName: SOURCE_GROUP_NAME,
      });
    }
    return modConfig;
  });
