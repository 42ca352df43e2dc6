import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  /** Rendered at the end of the title's row. */
  accessory?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, accessory, footnote, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Text role="heading" variant="label" flex>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
      {footnote ? (
        <Text variant="caption" color="textTertiary">
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
});
