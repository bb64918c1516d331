import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

const projectDirectory = path.join(__dirname, '..');

function buildRuntimeBundle() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mirador-widget-'));
  const bundlePath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  const script = path.join(projectDirectory, 'node_modules/expo-widgets/scripts/build-bundle.mjs');
  try {
    execFileSync(process.execPath, [script, projectDirectory, '--bundle-output', bundlePath], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/** The JavaScript runtime of the iOS widget extension, built by the script that Xcode runs. */
export function createWidgetRuntime() {
  const context = createContext({});
  runInContext(buildRuntimeBundle(), context);

  function callRuntime(functionName, layout, props, environment) {
    context.__expoWidgetLayout = runInContext(`(${layout})`, context);
    const json = JSON.stringify(context[functionName](props, environment));
    return json && JSON.parse(json);
  }
  return {
    render: (...parameters) => callRuntime('__expoWidgetRender', ...parameters),
    handlePress: (...parameters) => callRuntime('__expoWidgetHandlePress', ...parameters),
  };
}

/** `node` and its descendants, in reading order. */
export function listNodes(node) {
  return node ? [node, ...[node.props.children].flat(Infinity).flatMap(listNodes)] : [];
}

export function listTexts(node) {
  return listNodes(node).flatMap(({ props }) => props.text || []);
}

export function findModifier(node, type) {
  return node.props.modifiers?.find(({ $type }) => $type === type);
}
