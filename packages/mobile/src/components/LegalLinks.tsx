import { MIN_TOUCH_SIZE, Row, spacing, Text, Touchable } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useLegalLinksQuery } from '../data/privacy';

function LegalLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url)} style={styles.link}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The operator's terms and privacy policy, where the server's settings name them. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation('privacy');
  const { termsUrl, privacyPolicyUrl } = useLegalLinksQuery().data ?? {};
  return (
    <Row wrap style={styles.row}>
      {termsUrl && <LegalLink label={t('links.termsUrl')} url={termsUrl} />}
      {privacyPolicyUrl && <LegalLink label={t('links.privacyPolicyUrl')} url={privacyPolicyUrl} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
