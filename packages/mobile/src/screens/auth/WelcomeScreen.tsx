import {
  Button,
  Column,
  DotGrid,
  fonts,
  Icon,
  Logo,
  Row,
  Screen,
  ScrollContent,
  spacing,
  Text,
  useViewportHeight,
} from '@courlis/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { LegalLinks } from '../../components/LegalLinks';
import { SendSignInCodeBody } from '../../data/api/generatedSchemas';
import { usePasskeySignInMutation } from '../../data/passkeys';
import { useSendSignInCodeMutation } from '../../data/session';
import type { RootScreenProps } from '../../navigation/routes';
import { getServices } from '../../runtime/services';

/** The height from which each part of the introduction fits. The keyboard removes them in turn. */
const MIN_HEIGHTS = { logo: 120, headline: 220, description: 380 };

const formSchema = z.object({ email: z.string().trim().pipe(SendSignInCodeBody.shape.email) });

function Introduction(): ReactNode {
  const { t } = useTranslation('auth');
  const height = useViewportHeight() ?? Infinity;
  const isCompact = height < MIN_HEIGHTS.description;
  const variant = isCompact ? 'title' : 'display';
  return (
    <>
      <DotGrid />
      {height >= MIN_HEIGHTS.logo && <Logo />}
      {height >= MIN_HEIGHTS.headline && (
        <Text role="heading" variant={variant} align="center" style={!isCompact && styles.headline}>
          {t('welcome.headline')}
          {'\n'}
          <Text variant={variant} color="textAccent" style={styles.emphasis}>
            {t('welcome.headlineEmphasis')}
          </Text>
        </Text>
      )}
      {!isCompact && (
        <Text color="textSecondary" align="center" style={styles.description}>
          {t('welcome.description')}
        </Text>
      )}
    </>
  );
}

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const sendCode = useSendSignInCodeMutation();
  const passkeySignIn = usePasskeySignInMutation();
  const submitForm = handleSubmit(({ email }) =>
    sendCode.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) }),
  );

  return (
    <Screen>
      <ScrollContent style={styles.introduction} contentContainerStyle={styles.introductionContent}>
        <Introduction />
      </ScrollContent>
      <ScrollContent
        alwaysBounceVertical={false}
        style={styles.form}
        contentContainerStyle={styles.formContent}
      >
        <ErrorBanner error={sendCode.error} onRetry={submitForm} />
        {!sendCode.error && <ErrorBanner error={passkeySignIn.error} />}
        <FormTextField
          control={control}
          name="email"
          label={t('welcome.emailLabel')}
          hideLabel
          icon={Mail}
          placeholder={t('welcome.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        <Button
          label={t('welcome.sendCode')}
          variant="primary"
          size="large"
          loading={sendCode.isPending}
          onPress={submitForm}
        />
        {getServices().passkeys.isSupported() && (
          <Button
            label={t('welcome.passkey')}
            icon={KeyRound}
            size="large"
            loading={passkeySignIn.isPending}
            onPress={passkeySignIn.mutate}
          />
        )}
        <Column style={styles.footer}>
          <Row gap="xs" justify="center">
            <Icon source={ShieldCheck} size={14} color="primary" />
            <Text variant="caption" color="textTertiary" style={styles.trialText}>
              {t('welcome.trial')}
            </Text>
          </Row>
          <LegalLinks />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The keyboard takes its height from the introduction first, and then the form scrolls.
  introduction: { flex: 1 },
  introductionContent: { alignItems: 'center', justifyContent: 'center' },
  headline: { marginTop: spacing.xl },
  emphasis: { fontFamily: fonts.displayItalic },
  description: { maxWidth: 270 },
  form: { flexGrow: 0 },
  formContent: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  footer: { marginTop: spacing.xs },
  trialText: { flexShrink: 1 },
});
