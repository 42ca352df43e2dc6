import { Button, Card, Column, IconAvatar, Row, SCREEN_MARGIN, spacing, Text } from '@courlis/ui';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  dismissNotificationOffer,
  requestNotificationPermission,
  useNotificationOfferStore,
  useNotificationPermission,
} from '../data/notifications/permission';

/** Says why Courlis notifies, before the system asks for the permission. */
export function NotificationPermissionCard({ onDismiss }: { onDismiss?: () => void }): ReactNode {
  const { t } = useTranslation(['notifications', 'settings']);
  return (
    <Card>
      <Row gap="md">
        <IconAvatar icon={BellRing} tone="primary" />
        <Text variant="bodySmall" color="textBody" flex>
          {t('permission.reason')}
        </Text>
      </Row>
      <Row gap="sm">
        {onDismiss && <Button label={t('settings:notNow')} size="small" onPress={onDismiss} flex />}
        <Button
          label={t('permission.allow')}
          variant="tonal"
          size="small"
          onPress={requestNotificationPermission}
          flex
        />
      </Row>
    </Card>
  );
}

/** The same card under a screen's header, until the user has answered it. */
export function NotificationOffer(): ReactNode {
  const permission = useNotificationPermission();
  const isDismissed = useNotificationOfferStore((state) => state.isDismissed);
  if (permission !== 'undetermined' || isDismissed) {
    return null;
  }
  return (
    <Column style={styles.offer}>
      <NotificationPermissionCard onDismiss={dismissNotificationOffer} />
    </Column>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
});
