import { getStateFromPath } from '@react-navigation/native';

/** React Navigation reads a repeated parameter as an array and one without a value as null. Screens expect strings. */
function keepStringParameters(path: string): string {
  const queryIndex = path.indexOf('?');
  if (queryIndex === -1) return path;
  const pairs = path
    .slice(queryIndex + 1)
    .split('&')
    .filter((pair) => pair.includes('='));
  const pairsByName = new Map(
    pairs.map((pair) => [decodeURIComponent(pair.slice(0, pair.indexOf('='))), pair]),
  );
  return `${path.slice(0, queryIndex)}?${[...pairsByName.values()].join('&')}`;
}

/** `getStateFromPath` for links from other apps. Undefined, which opens nothing, for an invalid percent-encoding. */
export const parseLinkPath: typeof getStateFromPath = (path, options) => {
  try {
    return getStateFromPath(keepStringParameters(path), options);
  } catch (error) {
    if (error instanceof URIError) return undefined;
    throw error;
  }
};
