import { useTranslation } from 'react-i18next';

import { getCollectionDefinition } from '../../domain/records/collections';
import { summarizeCatalog, type TypeSummary } from '../../domain/voice/summarizeCatalog';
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

const MAX_EXAMPLES_LENGTH = 52;

/** As many whole titles as fit. Only a first title that is too long by itself is cut. */
function joinExamples(titles: string[]): string {
  const text = joinDetails(...titles);
  if (text.length <= MAX_EXAMPLES_LENGTH || titles.length === 1)
    return truncateText(text, MAX_EXAMPLES_LENGTH);
  return joinExamples(titles.slice(0, -1));
}

function PreviewNotice({ message }: { message: string }) {
  return (
    <Card>
      <InlineNotice message={message} />
    </Card>
  );
}

function CatalogRows({ summaries }: { summaries: TypeSummary[] }) {
  const { t } = useTranslation();
  const { formatter } = useEnvironment();
  if (summaries.length === 0) return <PreviewNotice message={t('voice.preview.empty')} />;
  return (
    <RowGroup testID="voice-preview">
      {summaries.map(({ type, recordCount, exampleTitles }) => (
        <Row
          key={type}
          area={getCollectionDefinition(type).area ?? undefined}
          title={t(`voice.types.${type}`, { count: recordCount })}
          subtitle={joinExamples(exampleTitles)}
          detail={formatter.formatNumber(recordCount)}
        />
      ))}
    </RowGroup>
  );
}

function CatalogPreview() {
  const { includeHealthInVoice } = useLockSettings();
  const query = useDataQuery(['voiceCatalog', includeHealthInVoice], (context) =>
    summarizeCatalog(context, { includeHealthInVoice, enabledAreas: context.settings.enabledAreas }),
  );
  return (
    <QueryContent query={query} variant="inline">
      {(summaries) => <CatalogRows summaries={summaries} />}
    </QueryContent>
  );
}

/** The catalog that Siri, Shortcuts and Spotlight read, by type of record. */
export function VoicePreview() {
  const { t } = useTranslation();
  const { voice } = useServices();
  return voice.isSupported ? <CatalogPreview /> : <PreviewNotice message={t('voice.preview.unsupported')} />;
}
