import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a line between them. */
export function RowGroup({ children, ...rest }: ViewProps): ReactNode {
  return (
    <Card {...rest} style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: 0, gap: 0 } });
