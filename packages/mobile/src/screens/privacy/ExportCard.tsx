import {
  Banner,
  Button,
  Card,
  Column,
  IconAvatar,
  ProgressBar,
  Row,
  RowListSkeleton,
  Text,
} from '@courlis/ui';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import type { DataExportResponse } from '../../data/api/generated';
import {
  useDataExportQuery,
  useShareDataExportMutation,
  useStartDataExportMutation,
} from '../../data/privacy';
import { formatDate, formatFileSize } from '../../i18n/formats';

function ExportStatus({ dataExport }: { dataExport: DataExportResponse | null }): ReactNode {
  const { t } = useTranslation('privacy');
  const startExport = useStartDataExportMutation();
  const shareExport = useShareDataExportMutation();

  if (dataExport?.state === 'building') {
    return (
      <>
        <Row gap="sm">
          <Text variant="captionStrong" flex>
            {t('export.building')}
          </Text>
          <Text variant="figure" color="textTertiary">
            {t('export.progress', { percent: Math.floor(dataExport.progress * 100) })}
          </Text>
        </Row>
        <ProgressBar label={t('export.building')} progress={dataExport.progress} />
      </>
    );
  }
  if (dataExport?.state === 'ready') {
    return (
      <>
        <Text variant="caption" color="primary">
          {t('export.ready', {
            size: formatFileSize(dataExport.size),
            date: formatDate(dataExport.expiresAt),
          })}
        </Text>
        <Column gap="xs">
          <Button
            label={t('export.share')}
            icon={Share}
            variant="primary"
            loading={shareExport.isPending}
            onPress={shareExport.mutate}
          />
          <Button
            label={t('export.restart')}
            variant="text"
            size="small"
            loading={startExport.isPending}
            onPress={startExport.mutate}
          />
        </Column>
      </>
    );
  }
  return (
    <>
      {dataExport && <Banner icon={TriangleAlert} tone="error" message={t('export.failed')} />}
      <Button
        label={t('export.start')}
        variant="tonal"
        loading={startExport.isPending}
        onPress={startExport.mutate}
      />
    </>
  );
}

export function ExportCard(): ReactNode {
  const { t } = useTranslation('privacy');
  const query = useDataExportQuery();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconAvatar icon={FileArchive} />
        <Text variant="bodySmall" color="textBody" flex>
          {t('export.description')}
        </Text>
      </Row>
      <QueryView query={query} skeleton={<RowListSkeleton rowCount={1} />}>
        {(latest) => <ExportStatus dataExport={latest.export} />}
      </QueryView>
    </Card>
  );
}
