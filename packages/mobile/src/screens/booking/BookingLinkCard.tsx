import { Button, Column, IconButton, ListGroup, Row, spacing, Text, ToggleRow } from '@courlis/ui';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { copyToClipboard } from '../../components/copyToClipboard';
import type { BookingPageResponse } from '../../data/api/generated';
import { getServices } from '../../runtime/services';

export function BookingLinkCard({
  page,
  onToggle,
}: {
  page: BookingPageResponse;
  onToggle: (enabled: boolean) => void;
}): ReactNode {
  const { t } = useTranslation(['booking', 'common']);

  return (
    <ListGroup>
      <ToggleRow
        icon={Globe}
        label={t('enabled')}
        description={t(page.enabled ? 'enabledHint' : 'disabledHint')}
        value={page.enabled}
        onChange={onToggle}
      />
      {page.enabled && (
        <Column gap="md" style={styles.link}>
          <Text variant="figure" color="primary" selectable>
            {page.url.replace(/^https?:\/\//, '')}
          </Text>
          <Row gap="sm">
            <Button
              icon={Share}
              label={t('common:share')}
              variant="primary"
              flex
              onPress={() => void getServices().shareText(page.url)}
            />
            <IconButton
              icon={Copy}
              label={t('copyLink')}
              outlined
              onPress={() => copyToClipboard(page.url)}
            />
            <IconButton
              icon={ExternalLink}
              label={t('openPage')}
              outlined
              onPress={() => void Linking.openURL(page.url)}
            />
          </Row>
        </Column>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  link: { padding: spacing.lg },
});
