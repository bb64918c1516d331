import { useTranslation } from 'react-i18next';

import { ImportPlanList } from '../../../components/Import/ImportPlanList';
import { ImportSourceList } from '../../../components/Import/ImportSourceList';
import { Button } from '../../../components/UI/Button';
import { Page, PageScroll } from '../../../components/UI/Page';
import { ProgressBar } from '../../../components/UI/ProgressBar';
import { Stack } from '../../../components/UI/Stack';
import { StatusCard } from '../../../components/UI/StatusCard';
import { TouchBlocker } from '../../../components/UI/TouchBlocker';
import { usePalette } from '../../../theme/theme';
import { ImportFailure } from './ImportFailure';
import { PreviewSummary, ResultSummary } from './ImportSummaries';
import { useImportFlow, type ImportFlow } from './useImportFlow';

/** An empty bar would read as a divider. */
const MIN_VISIBLE_PROGRESS = 0.04;

interface ProgressCardProps {
  name: 'reading' | 'saving';
  progress: number;
  onCancel(): void;
}

function ProgressCard({ name, progress, onCancel }: ProgressCardProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const title = t(`imports.progress.${name}`);
  return (
    <StatusCard icon="hourglass-outline" title={title} message={t(`imports.progress.${name}Detail`)}>
      <Stack gap="lg">
        <ProgressBar
          progress={Math.max(progress, MIN_VISIBLE_PROGRESS)}
          color={palette.text}
          accessibilityLabel={title}
        />
        <Button label={t('common.cancel')} variant="muted" onPress={onCancel} />
      </Stack>
    </StatusCard>
  );
}

function ImportContent({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const { step } = flow;
  switch (step.name) {
    case 'sources':
      return (
        <PageScroll key={step.name}>
          <ImportSourceList
            onSelectContacts={() => void flow.readSource({ type: 'contacts' })}
            onSelectFile={() => void flow.pickFile()}
          />
        </PageScroll>
      );
    case 'reading':
    case 'saving':
      return (
        <PageScroll>
          <ProgressCard {...step} onCancel={flow.cancelJob} />
        </PageScroll>
      );
    case 'failed':
      return (
        <PageScroll>
          <ImportFailure flow={flow} source={step.source} error={step.error} />
          <Button label={t('common.cancel')} variant="plain" onPress={flow.reset} />
        </PageScroll>
      );
    case 'preview':
      return (
        <ImportPlanList
          kind={step.batch.kind}
          plan={step.plan}
          isImported={false}
          header={
            <PreviewSummary
              preview={step}
              onConfirm={() => void flow.confirmImport(step)}
              onClose={flow.reset}
            />
          }
        />
      );
    case 'imported':
      return (
        <ImportPlanList
          kind={step.batch.kind}
          plan={step.plan}
          isImported
          header={<ResultSummary result={step} onUndo={() => flow.undoImport(step)} onClose={flow.reset} />}
        />
      );
  }
}

export function ImportScreen() {
  const { t } = useTranslation();
  const flow = useImportFlow();
  return (
    <Page title={t('imports.title')}>
      <ImportContent flow={flow} />
      <TouchBlocker key={flow.step.name} />
    </Page>
  );
}
