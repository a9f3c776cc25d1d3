import type { ReactNode } from 'react';

import { NotFoundView } from './NotFoundView';
import { QueryPlaceholder, type QueryState } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ScreenLoaderProps<Data> {
  query: QueryState<Data | null>;
  children(data: Data): ReactNode;
}

/** A QueryView for a whole pushed screen: a failure keeps a Back button, and null data shows NotFoundView. */
export function ScreenLoader<Data>({ query, children }: ScreenLoaderProps<Data>): ReactNode {
  if (query.data === null) return <NotFoundView />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      {query.error && <ScreenHeader />}
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
