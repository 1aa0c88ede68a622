import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { Divider } from './Divider';
import { SurfaceCard } from './SurfaceCard';

interface RowGroupProps extends ViewProps {
  dividerInset?: number;
}

/** A card of rows with dividers between them. Long lists use `CardListItem` instead. */
export function RowGroup({ dividerInset, children, ...viewProps }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <SurfaceCard {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}
