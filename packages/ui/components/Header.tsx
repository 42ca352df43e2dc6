import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../tokens';
import { Row } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  title?: ReactNode;
  /** A back or close button. A header with one has the smaller title. */
  leading?: ReactNode;
  /** Actions at the end of the row. */
  children?: ReactNode;
}

export function Header({ title, leading, children }: HeaderProps): ReactNode {
  return (
    <Row style={[styles.header, leading ? styles.withLeading : null]}>
      {leading}
      <Row flex>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={leading ? 'heading' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.6}
            flex
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingLeft: SCREEN_MARGIN, paddingRight: spacing.sm },
  withLeading: { paddingLeft: spacing.xs },
});
