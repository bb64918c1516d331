import { useTranslation } from 'react-i18next';

import { getCollectionDefinition } from '../../domain/records/collections';
import { buildVoiceCatalog, ENTITY_TYPES, type VoiceCatalog } from '../../domain/voice/catalog';
import { useLockSettings } from '../../hooks/useAppLock';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useRuntime';
import { joinDetails, truncateText } from '../../utils/text';
import { Card } from '../UI/Card';
import { InlineNotice } from '../UI/InlineNotice';
import { QueryContent } from '../UI/QueryContent';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';

const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 28;

function PreviewNotice({ message }: { message: string }) {
  return (
    <Card>
      <InlineNotice message={message} />
    </Card>
  );
}

function CatalogRows({ catalog }: { catalog: VoiceCatalog }) {
  const { t } = useTranslation();
  const { formatter } = useEnvironment();
  if (catalog.entities.length === 0) return <PreviewNotice message={t('voice.preview.empty')} />;
  return (
    <RowGroup testID="voice-preview">
      {ENTITY_TYPES.map((type) => {
        const entities = catalog.entities.filter((entity) => entity.type === type);
        const examples = entities
          .slice(0, EXAMPLE_COUNT)
          .map(({ title }) => truncateText(title, MAX_EXAMPLE_LENGTH));
        return (
          entities.length > 0 && (
            <Row
              key={type}
              area={getCollectionDefinition(type).area ?? undefined}
              title={t(`voice.types.${type}`, { count: entities.length })}
              subtitle={joinDetails(...examples)}
              detail={formatter.formatNumber(entities.length)}
            />
          )
        );
      })}
    </RowGroup>
  );
}

function CatalogPreview() {
  const lockSettings = useLockSettings();
  const query = useDataQuery(['voiceCatalog', lockSettings], (context) =>
    buildVoiceCatalog(context, lockSettings),
  );
  return (
    <QueryContent query={query} variant="inline">
      {(catalog) => <CatalogRows catalog={catalog} />}
    </QueryContent>
  );
}

/** The catalog that Siri, Shortcuts and Spotlight read, by type of record. */
export function VoicePreview() {
  const { t } = useTranslation();
  const { voice } = useServices();
  return voice.isSupported ? <CatalogPreview /> : <PreviewNotice message={t('voice.preview.unsupported')} />;
}
