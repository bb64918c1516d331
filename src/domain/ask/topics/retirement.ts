import { calculateForecast, loadRetirementPlan } from '../../areas/money/retirement';
import { citeRecord, createAnswer } from '../answer';
import { createPattern, type QuestionTopic } from '../questionTopic';

export const retirementTopic: QuestionTopic = {
  triggers: [createPattern('retire|retirement|pension', 'jubil(?:e|o|are|arme|acion)')],
  vocabulary: createPattern(
    'plan|forecast|money|sav(?:e|ed|ing|ings)|contribut\\w+|(?:a|per|each) month|age|by',
    'prevision|dinero|tendre|ahorr\\w+|aport\\w+|(?:al|cada) mes|edad',
  ),
  async answer(context, { subject }) {
    const { t, formatter } = context;
    const plan = subject.length === 0 && (await loadRetirementPlan(context));
    if (!plan) return null;
    const formatAmount = (amountMinor: number) =>
      formatter.formatMoney({ amountMinor, currency: plan.currency });
    const figure = formatter.formatMoney(calculateForecast(plan).balance);
    const sentence = t('ask.retirement', {
      figure,
      age: plan.retireAge,
      balance: formatAmount(plan.currentBalanceMinor),
      contribution: formatAmount(plan.monthlyContributionMinor),
    });
    return createAnswer(sentence, [citeRecord(context, plan)], figure);
  },
};
