import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { QueryContext } from '../../domain/context';
import type { DataKey } from '../../hooks/useDataQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { PendingSheet } from './PendingSheet';

export interface InitialFormDataProps<Data> {
  /** The sheet's title while loading is slow or has failed. */
  title: string;
  dataKey: DataKey;
  load(context: QueryContext): Promise<Data>;
  children(data: Data): ReactNode;
}

/** Runs a domain query once, before a form mounts. Later changes to the data never reset the form. */
export function InitialFormData<Data>({ title, dataKey, load, children }: InitialFormDataProps<Data>) {
  const { createContext } = useRuntime();
  const query = useQuery({
    queryKey: ['initialFormData', ...dataKey],
    queryFn: () => load(createContext()),
    gcTime: 0,
    staleTime: 'static',
  });
  return query.data === undefined ? <PendingSheet title={title} query={query} /> : children(query.data);
}
