import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Loadable } from '../../hooks/useDataQuery';
import { LoadFailure } from '../UI/QueryContent';
import { SheetPanel } from '../UI/SheetPanel';
import { Skeleton } from '../UI/Skeleton';

// A read usually ends well before this, so that only the form's own sheet rises.
const SKELETON_DELAY_MS = 300;

export interface PendingSheetProps {
  /** Defaults to "Edit". */
  title?: string;
  query: Omit<Loadable<unknown>, 'data'>;
}

/** Stands in for a form whose data has not arrived: a skeleton when the read is slow, and Retry when it fails. */
export function PendingSheet({ title, query }: PendingSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow && !query.isError) return null;
  return (
    <SheetPanel title={title ?? t('common.edit')} onClose={navigation.goBack}>
      {query.isError ? <LoadFailure onRetry={() => query.refetch()} /> : <Skeleton variant="form" />}
    </SheetPanel>
  );
}
