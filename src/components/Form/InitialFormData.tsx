import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { QueryContext } from '../../domain/context';
import type { DataKey } from '../../hooks/useDataQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { LoadFailure } from '../UI/QueryContent';
import { SheetPanel } from '../UI/SheetPanel';

export interface InitialFormDataProps<Data> {
  /** The sheet's title when loading fails. */
  title: string;
  dataKey: DataKey;
  load(context: QueryContext): Promise<Data>;
  children(data: Data): ReactNode;
}

/** Runs a domain query once, before a form mounts. Later changes to the data never reset the form. */
export function InitialFormData<Data>({ title, dataKey, load, children }: InitialFormDataProps<Data>) {
  const navigation = useNavigation();
  const { createContext } = useRuntime();
  const query = useQuery({
    queryKey: ['initialFormData', ...dataKey],
    queryFn: () => load(createContext()),
    gcTime: 0,
    staleTime: 'static',
  });
  if (query.data !== undefined) return children(query.data);
  if (query.isPending) return null;
  return (
    <SheetPanel title={title} onClose={navigation.goBack}>
      <LoadFailure variant="inline" onRetry={query.refetch} />
    </SheetPanel>
  );
}
