import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const SOURCE_DIRECTORIES = ['src', 'modules', 'targets', 'tv'];
const GENERATED_DIRECTORY = /^(?:node_modules|build|dist|Pods|\..+)$/;
const SOURCE_FILE = /(?<!\.test)\.(?:[jt]sx?|swift|kt)$/;

const NETWORK_PATTERNS = [
  // A bare `fetch(`, except where it declares the method of `WeatherSource`.
  /(?<![.\w])fetch\s*\((?!lat\b)/,
  /\b(?:globalThis|global|window|self)\.fetch\b|[=(,:]\s*fetch\s*[;,)]/,
  /\b(?:XMLHttpRequest|WebSocket|EventSource|sendBeacon|RTCPeerConnection)\b/,
  /\b(?:downloadFileAsync|downloadAsync|uploadAsync|create(?:Download|Upload)\w+|get(?:Expo|Device)PushTokenAsync)\b/,
  /\b(?:reverseG|g)eocodeAsync\b/,
  /['"](?:axios|ky|expo\/fetch|expo-updates|expo-web-browser|react-native-webview|node:(?:https?|net|tls|dgram))['"]/,
  /\buri:\s*['"`]https?:|\bdownload:\s*true/,
  /\b(?:URLSession\w*|URLRequest|NSURLConnection|NWConnection|CFSocket\w*|WKWebView|AsyncImage|CLGeocoder)\b/,
  /\bimport (?:Network|WebKit|MapKit|WeatherKit|FoundationNetworking)\b|\bURL\(string: "https?:/,
  /\b(?:HttpURLConnection|OkHttpClient|java\.net)\b|\b(?:public|shared)CloudDatabase\b/,
];

function listSourceFiles(directory) {
  const absolutePath = path.join(PROJECT_DIRECTORY, directory);
  if (!existsSync(absolutePath)) return [];
  return readdirSync(absolutePath, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = `${directory}/${entry.name}`;
    if (entry.isDirectory()) return GENERATED_DIRECTORY.test(entry.name) ? [] : listSourceFiles(entryPath);
    return SOURCE_FILE.test(entry.name) ? [entryPath] : [];
  });
}

function findFiles(isMatch) {
  return [...SOURCE_DIRECTORIES.flatMap(listSourceFiles), 'index.ts'].filter((file) =>
    isMatch(readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8')),
  );
}

function usesNetwork(source) {
  return NETWORK_PATTERNS.some((pattern) => pattern.test(source));
}

test('only the forecast adapter makes a network request', () => {
  expect(findFiles(usesNetwork)).toEqual(['src/platform/weather/httpWeather.ts']);
});

test('only the cloud module uses CloudKit', () => {
  const files = findFiles((source) => /\bimport CloudKit\b/.test(source));
  expect([...new Set(files.map((file) => path.dirname(file)))]).toEqual(['modules/mirador-cloud/ios']);
});

test.each([
  'await fetch(url)',
  'const send = fetch;',
  'globalThis.fetch(url)',
  'new WebSocket(url)',
  'File.downloadFileAsync(url, file)',
  'Location.reverseGeocodeAsync(position)',
  "<Image source={{ uri: 'https://example.com/a.png' }} />",
  'try await URLSession.shared.data(from: url)',
  'container.publicCloudDatabase',
])('recognizes %s as network access', (source) => {
  expect(usesNetwork(source)).toBe(true);
});
