import { RetirementForecast } from '../../../components/Money/RetirementForecast';
import { Card } from '../../../components/UI/Card';
import { Footnote } from '../../../components/UI/Footnote';
import { Notice } from '../../../components/UI/Notice';
import { PageScroll } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { loadRetirementPlan, type RetirementPlan } from '../../../domain/areas/money/retirement';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { SectionProps } from './sectionProps';

function PlanRows({ plan }: { plan: RetirementPlan }) {
  const { t, formatter } = useEnvironment();
  const formatAmount = (amountMinor: number) =>
    formatter.formatWholeMoney({ amountMinor, currency: plan.currency });
  return (
    <RowGroup>
      <Row title={t('money.retirement.balance')} value={formatAmount(plan.currentBalanceMinor)} />
      <Row title={t('money.retirement.contribution')} value={formatAmount(plan.monthlyContributionMinor)} />
      <Row
        title={t('money.retirement.annualReturn')}
        value={t('money.retirement.percent', { percent: formatter.formatNumber(plan.annualReturnPct, 2) })}
      />
      <Row
        title={t('money.retirement.age')}
        value={t('money.retirement.ageRange', { from: plan.currentAge, to: plan.retireAge })}
      />
    </RowGroup>
  );
}

export function RetirementSection({ addAction }: SectionProps) {
  const { t } = useEnvironment();
  const query = useDataQuery(['money', 'retirement'], loadRetirementPlan);
  return (
    <QueryContent query={query}>
      {(plan) => (
        <PageScroll>
          {plan ? (
            <>
              <Card>
                <RetirementForecast plan={plan} />
              </Card>
              <Section
                title={t('money.retirement.yourPlan')}
                action={{ ...addAction, label: t('common.edit') }}
              >
                <PlanRows plan={plan} />
                <Footnote>{t('money.retirement.footnote')}</Footnote>
              </Section>
            </>
          ) : (
            <Notice
              area="money"
              icon="leaf-outline"
              message={t('money.retirement.empty')}
              action={addAction}
            />
          )}
        </PageScroll>
      )}
    </QueryContent>
  );
}
