const PAGE_SIZE = 200;

export function replyWithError(code, retryAfterSeconds = 0) {
  return { error: { code, message: `CloudKit replied with ${code}`, retryAfterSeconds } };
}

/** Answers as modules/mirador-cloud does, with CloudKit's documented zones, change tags and batch limit. */
export function createFakeCloudKitModule({ maxBatchSize = 400 } = {}) {
  let zone = null;
  let changeCount = 0;
  return {
    async fetchChanges(token) {
      if (!zone) return replyWithError('zoneMissing');
      const since = token === null ? zone.createdAtChange : Number(token);
      if (since < zone.createdAtChange) return replyWithError('cursorExpired');
      const changes = [...zone.entries.values()]
        .filter(({ tag }) => tag > since)
        .sort((left, right) => left.tag - right.tag);
      const page = changes.slice(0, PAGE_SIZE);
      return {
        value: {
          entries: page.map(({ key, payload }) => ({ key, payload })),
          token: String(page.at(-1)?.tag ?? since),
          hasMore: changes.length > PAGE_SIZE,
        },
      };
    },
    async fetchEntries(keys) {
      if (!zone) return replyWithError('zoneMissing');
      if (keys.length > maxBatchSize) return replyWithError('batchTooLarge');
      const entries = keys.flatMap((key) => zone.entries.get(key) ?? []);
      return { value: entries.map(({ key, payload, tag }) => ({ key, payload, systemFields: String(tag) })) };
    },
    async saveEntries(entries) {
      const currentEntries = entries.filter(
        ({ key, systemFields }) => zone.entries.get(key)?.tag.toString() === systemFields,
      );
      for (const { key, payload } of currentEntries)
        zone.entries.set(key, { key, payload, tag: ++changeCount });
      return currentEntries.length === entries.length ? { value: null } : replyWithError('conflict');
    },
    async createZone() {
      zone ??= { entries: new Map(), createdAtChange: ++changeCount };
      return { value: null };
    },
    async deleteZone() {
      const reply = zone ? { value: null } : replyWithError('zoneMissing');
      zone = null;
      return reply;
    },
  };
}
