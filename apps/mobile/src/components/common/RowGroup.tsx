import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Layout';

/** Rows on one card, with a line between them. */
export function RowGroup({ children, testID }: { children: ReactNode; testID?: string }) {
  return (
    <Card flush testID={testID}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
