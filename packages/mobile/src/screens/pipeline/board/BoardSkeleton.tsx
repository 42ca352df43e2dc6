import { Column, radius, Row, SCREEN_MARGIN, Skeleton, SkeletonBlock, spacing } from '@courlis/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const CARD_COUNTS = [3, 2];
const CARD_HEIGHT = 110;

export function BoardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap="md" style={styles.board}>
        <SkeletonBlock width="50%" height={20} />
        <SkeletonBlock height={6} />
        <Row gap="md" align="flex-start">
          {CARD_COUNTS.map((cardCount) => (
            <Column key={cardCount} gap="sm" style={styles.column}>
              <SkeletonBlock width="35%" />
              {Array.from({ length: cardCount }, (_, index) => (
                <SkeletonBlock key={index} height={CARD_HEIGHT} borderRadius={radius.card} />
              ))}
            </Column>
          ))}
        </Row>
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  board: { overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
  column: { width: '78%' },
});
