// The one module that the app loads on demand.
export { parseImportFile } from './parseImportFile';
export { planImport } from './plan/planImport';
