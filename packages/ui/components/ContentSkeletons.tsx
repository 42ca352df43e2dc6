/** Skeletons in the shape of the layouts that several screens share. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing } from '../tokens';
import { Card } from './Card';
import { ListGroup } from './ListGroup';
import { Skeleton, SkeletonBlock, SkeletonLines } from './Skeleton';
import { Column, Row } from './Stack';

const LABEL_WIDTHS = ['55%', '40%', '65%', '45%'] as const;

function AvatarRow(): ReactNode {
  return (
    <Row gap="md">
      <SkeletonBlock width={40} height={40} />
      <Column flex>
        <SkeletonLines />
      </Column>
    </Row>
  );
}

function RowGroup({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <ListGroup>
      {LABEL_WIDTHS.slice(0, rowCount).map((width) => (
        <Row key={width} gap="md" style={styles.groupRow}>
          <SkeletonBlock width={20} height={20} />
          <SkeletonBlock width={width} />
        </Row>
      ))}
    </ListGroup>
  );
}

export function RowListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.listRow, { opacity: 1 - index / rowCount }]}>
          <AvatarRow />
        </View>
      ))}
    </Skeleton>
  );
}

interface CardListSkeletonProps {
  cardCount?: number;
  /** Set to false inside content that already has the screen margin. */
  inset?: boolean;
}

export function CardListSkeleton({
  cardCount = 3,
  inset = true,
}: CardListSkeletonProps): ReactNode {
  return (
    <Skeleton>
      <Column gap="md" style={inset && styles.inset}>
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index}>
            <AvatarRow />
          </Card>
        ))}
      </Column>
    </Skeleton>
  );
}

/** Titled groups of rows. */
export function SettingsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap="lg" style={styles.inset}>
        {[3, 4].map((rowCount) => (
          <Column key={rowCount} gap="md">
            <SkeletonBlock width="25%" />
            <RowGroup rowCount={rowCount} />
          </Column>
        ))}
      </Column>
    </Skeleton>
  );
}

/** A title with its tags, a group of rows and a card. */
export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap="lg" style={styles.inset}>
        <SkeletonBlock width="70%" height={30} borderRadius={radius.control} />
        <Row gap="sm">
          <SkeletonBlock width={72} height={18} borderRadius={radius.tag} />
          <SkeletonBlock width={96} height={18} borderRadius={radius.tag} />
        </Row>
        <RowGroup rowCount={2} />
        <Card>
          <SkeletonLines />
        </Card>
      </Column>
    </Skeleton>
  );
}

/** An avatar with a name, a row of buttons and a chart. */
export function PersonSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap="lg" style={styles.inset}>
        <Row gap="lg">
          <SkeletonBlock width={60} height={60} />
          <Column flex gap="sm">
            <SkeletonBlock width="70%" height={24} borderRadius={radius.control} />
            <SkeletonBlock width="50%" />
          </Column>
        </Row>
        <SkeletonBlock height={MIN_TOUCH_SIZE} borderRadius={radius.control} />
        <Card>
          <SkeletonBlock width="35%" />
          <SkeletonBlock height={92} borderRadius={radius.control} />
          <SkeletonLines />
        </Card>
        <RowGroup rowCount={2} />
      </Column>
    </Skeleton>
  );
}

/** Message bubbles on alternate sides. */
export function ConversationSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap="sm" style={styles.inset}>
        {[96, 60, 80].map((height, index) => (
          <Row key={height} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
            <SkeletonBlock width="75%" height={height} borderRadius={radius.card} />
          </Row>
        ))}
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
  listRow: { padding: SCREEN_MARGIN, borderBottomWidth: 1, borderBottomColor: colors.divider },
  groupRow: { padding: spacing.lg },
});
