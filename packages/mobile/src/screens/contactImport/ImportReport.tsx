import { Button, Card, Column, ListGroup, ListRow, Row, Section, Text } from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactImportReport } from '../../data/api/generated';
import { formatNumber } from '../../i18n/formats';

const SKIPPED_ROW_PAGE_SIZE = 25;

export function ImportCounts({ report }: { report: ContactImportReport }): ReactNode {
  const { t } = useTranslation('contacts');
  const counts = [
    { label: t('import.counts.created'), count: report.createdCount },
    { label: t('import.counts.updated'), count: report.updatedCount },
    { label: t('import.counts.skipped'), count: report.skippedRows.length },
  ];
  return (
    <Card>
      <Row gap="sm" align="flex-start">
        {counts.map(({ label, count }) => (
          <Column key={label} accessible flex>
            <Text variant="title">{formatNumber(count)}</Text>
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

export function SkippedRows({ report }: { report: ContactImportReport }): ReactNode {
  const { t } = useTranslation('contacts');
  const [visibleRowCount, setVisibleRowCount] = useState(SKIPPED_ROW_PAGE_SIZE);
  const { skippedRows } = report;
  return (
    skippedRows.length > 0 && (
      <Section title={t('import.skippedRows')}>
        <ListGroup>
          {skippedRows.slice(0, visibleRowCount).map(({ lineNumber, reason, excerpt }) => (
            <ListRow
              key={lineNumber}
              label={t(`import.reasons.${reason}`)}
              description={excerpt}
              detail={t('import.line', { line: lineNumber })}
            />
          ))}
        </ListGroup>
        {visibleRowCount < skippedRows.length && (
          <Button
            label={t('import.showMore')}
            variant="text"
            onPress={() => setVisibleRowCount(visibleRowCount * 2)}
          />
        )}
      </Section>
    )
  );
}
