import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../../components/Records/HeaderButtons';
import { IconButton } from '../../../components/UI/IconButton';
import { Page } from '../../../components/UI/Page';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import { MONEY_SECTIONS } from '../../../domain/areas/money/schema';
import { readChoiceParameter } from '../../linkParameters';
import type { AreaScreenProps } from '../../routeDefinition';
import { BillsSection } from './BillsSection';
import { RetirementSection } from './RetirementSection';
import { SalesSection } from './SalesSection';
import { useSourceRefresh } from './useSourceRefresh';
import { WatchlistSection } from './WatchlistSection';

const FORM_ROUTES = {
  bills: 'BillForm',
  watchlist: 'WatchItemForm',
  sales: 'SalesDayForm',
  retirement: 'RetirementPlanForm',
} as const;

function MoneyPage({ initialSection }: { initialSection: (typeof MONEY_SECTIONS)[number] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState(initialSection);
  const { refreshSource, isRefreshing } = useSourceRefresh(section);
  const addAction = {
    label: t(`money.${section}.add`),
    onPress: () => navigation.navigate(FORM_ROUTES[section]),
  };

  return (
    <Page
      title={t('areas.money')}
      actions={
        <>
          {refreshSource && (
            <IconButton
              icon="refresh"
              accessibilityLabel={t('money.refresh')}
              isDisabled={isRefreshing}
              onPress={refreshSource}
            />
          )}
          {section !== 'retirement' && <AddButton {...addAction} />}
        </>
      }
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('areas.money')}
          options={MONEY_SECTIONS}
          value={section}
          getLabel={(option) => t(`money.sections.${option}`)}
          onChange={setSection}
        />
      }
    >
      {section === 'bills' && <BillsSection addAction={addAction} />}
      {section === 'watchlist' && <WatchlistSection addAction={addAction} onRefresh={refreshSource} />}
      {section === 'sales' && <SalesSection addAction={addAction} onRefresh={refreshSource} />}
      {section === 'retirement' && <RetirementSection addAction={addAction} />}
    </Page>
  );
}

export function MoneyScreen({ section }: AreaScreenProps) {
  // The key lets a link change the section of a screen that is already open.
  return <MoneyPage key={section} initialSection={readChoiceParameter(section, MONEY_SECTIONS) ?? 'bills'} />;
}

export function SalesScreen() {
  return <MoneyPage initialSection="sales" />;
}

export function RetirementScreen() {
  return <MoneyPage initialSection="retirement" />;
}
