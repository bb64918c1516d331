import { buildEntities, type CatalogType, type VoiceEntity } from '../../domain/voice/catalog';
import type { ExposurePolicy } from '../../domain/voice/exposure';
import { awaitAll } from '../../utils/awaitAll';
import type { Runtime } from '../runtime';
import type { CatalogPage, VoiceService } from './voiceService';

/** A null `previous` means that the page's Spotlight items are unknown. */
async function updateSearchIndex(
  voice: VoiceService,
  page: CatalogPage,
  previous: VoiceEntity[] | null,
  next: VoiceEntity[],
): Promise<void> {
  const domain = `${page.type}.${page.index}`;
  if (!previous) await voice.clearIndex(domain);
  const previousEntities = new Map(previous?.map((entity) => [entity.url, entity]));
  const nextUrls = new Set(next.map(({ url }) => url));
  const removedUrls = [...previousEntities.keys()].filter((url) => !nextUrls.has(url));
  const changedEntities = next.filter(({ url, title, subtitle }) => {
    const entity = previousEntities.get(url);
    return entity?.title !== title || entity.subtitle !== subtitle;
  });
  if (removedUrls.length > 0) await voice.removeFromIndex(removedUrls);
  if (changedEntities.length > 0) await voice.indexEntities(domain, changedEntities);
}

async function loadEntities(
  { repository, createContext }: Runtime,
  policy: ExposurePolicy,
  type: CatalogType,
  pageIndex: string,
): Promise<VoiceEntity[]> {
  const records = await repository.reader.getRecords(await repository.pages.listRecordIds(type, pageIndex));
  return buildEntities(createContext(), policy, type, records);
}

/**
 * Rewrites one page of the catalog, and sends Spotlight the differences. `wasInterrupted` says that the
 * last update of `page` did not finish, so that its file and its Spotlight items may disagree.
 */
export async function publishPage(
  runtime: Runtime,
  policy: ExposurePolicy,
  page: CatalogPage,
  wasInterrupted: boolean,
): Promise<void> {
  const { voice } = runtime.services;
  const previous = wasInterrupted ? null : await voice.readPage(page).catch(() => null);
  const next = await loadEntities(runtime, policy, page.type, page.index);
  // Each store is updated even when the other fails, because either may hold a record that is now hidden.
  await awaitAll([voice.writePage(page, next), updateSearchIndex(voice, page, previous, next)]);
}
