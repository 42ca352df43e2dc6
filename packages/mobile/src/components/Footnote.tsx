import { Icon, type IconSource, Row, Text } from '@courlis/ui';
import type { ReactNode } from 'react';

export function Footnote({ icon, text }: { icon: IconSource; text: string }): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Icon source={icon} size={16} color="textTertiary" />
      <Text variant="caption" color="textTertiary" flex>
        {text}
      </Text>
    </Row>
  );
}
