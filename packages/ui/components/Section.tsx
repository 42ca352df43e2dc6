import type { ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Text } from './Text';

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
