import { Children, Fragment, type ReactNode } from "react";

import { Card } from "./Card";
import { Divider } from "./Divider";

interface ListCardProps {
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: ListCardProps) {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
