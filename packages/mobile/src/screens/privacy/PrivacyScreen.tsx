import {
  Card,
  Column,
  IconAvatar,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScrollContent,
  Section,
  spacing,
  Text,
} from '@courlis/ui';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LegalLinks } from '../../components/LegalLinks';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { PrivacySummary } from '../../data/api/generated';
import { usePrivacySummaryQuery } from '../../data/privacy';
import { formatNumber } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { ExportCard } from './ExportCard';

const COUNT_NAMES = ['messageCount', 'contactCount', 'dealCount', 'trackingEventCount'] as const;
const RIGHTS = [
  { name: 'access', icon: Download },
  { name: 'correction', icon: FilePenLine },
  { name: 'objection', icon: Ban },
  { name: 'complaint', icon: Scale },
] as const;

function StoredData({ summary }: { summary: PrivacySummary }): ReactNode {
  const { t } = useTranslation('privacy');
  return (
    <>
      <Card>
        <Row gap="md">
          <IconAvatar icon={ShieldCheck} tone="primary" />
          <Column flex>
            <Text variant="heading">{t('promise.title')}</Text>
            {summary.regionName !== null && (
              <Text variant="label" color="primary">
                {t('promise.region', { region: summary.regionName })}
              </Text>
            )}
          </Column>
        </Row>
        <Text variant="bodySmall" color="textSecondary">
          {t('promise.message')}
        </Text>
      </Card>
      <Section title={t('stored.title')} footnote={t('stored.footnote')}>
        <Row gap="sm" align="stretch" wrap>
          {COUNT_NAMES.map((name) => (
            <Card key={name} style={styles.count}>
              <Text variant="figureLarge">{formatNumber(summary[name])}</Text>
              <Text variant="caption" color="textTertiary">
                {t(`stored.${name}`)}
              </Text>
            </Card>
          ))}
        </Row>
      </Section>
    </>
  );
}

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation('privacy');
  const query = usePrivacySummaryQuery();
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <OfflineBanner />
      <QueryView query={query}>
        {(summary) => (
          <ScrollContent>
            <StoredData summary={summary} />
            <Section title={t('export.title')}>
              <ExportCard />
            </Section>
            <Section title={t('rights.title')}>
              <ListGroup>
                {RIGHTS.map(({ name, icon }) => (
                  <ListRow
                    key={name}
                    icon={icon}
                    label={t(`rights.${name}.title`)}
                    description={t(`rights.${name}.description`)}
                  />
                ))}
              </ListGroup>
            </Section>
            <ListGroup>
              <ListRow
                icon={Trash}
                label={t('deletion.title')}
                destructive
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </ListGroup>
            <LegalLinks />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexBasis: '45%', gap: 0, paddingVertical: spacing.md },
});
