import type { ReactNode } from 'react';

import { PageFrame, type PageOptions } from './PageFrame';
import { VirtualGrid, type VirtualGridOptions } from './VirtualGrid';

export interface ListPageProps<T> extends PageOptions {
  list: VirtualGridOptions<T>;
}

/** A routed screen whose content is a virtualized list or grid. */
export function ListPage<T>({ list, ...options }: ListPageProps<T>): ReactNode {
  return (
    <PageFrame
      {...options}
      renderContent={({ largeTitle, scrollProps, column }) => (
        <VirtualGrid
          {...list}
          column={column}
          scrollProps={scrollProps}
          header={
            <>
              {largeTitle}
              {list.header}
            </>
          }
        />
      )}
    />
  );
}
