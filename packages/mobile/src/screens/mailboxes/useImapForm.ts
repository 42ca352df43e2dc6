import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { MailboxResponse, MailProviderResponse } from '../../data/api/generated';
import { ConnectMailboxBody } from '../../data/api/generatedSchemas';
import { fetchMailProvider } from '../../data/mailboxes';

export const PROTOCOLS = ['imap', 'smtp'] as const;

const { shape } = ConnectMailboxBody;
const trimmedText = z.string().trim();
const formSchema = ConnectMailboxBody.extend({
  address: trimmedText.pipe(shape.address),
  imapHost: trimmedText.pipe(shape.imapHost),
  imapPort: z.string().transform(Number).pipe(shape.imapPort),
  smtpHost: trimmedText.pipe(shape.smtpHost),
  smtpPort: z.string().transform(Number).pipe(shape.smtpPort),
});

type FormValues = z.input<typeof formSchema>;
export type ImapForm = UseFormReturn<FormValues, unknown, z.output<typeof formSchema>>;

const DEFAULT_PORTS = { imap: 993, smtp: 465 };
const DISCOVERY_DELAY_MS = 500;

function getInitialValues(
  mailbox: MailboxResponse | undefined,
  suggestedAddress: string,
): FormValues {
  return {
    address: mailbox?.address ?? suggestedAddress,
    password: '',
    imapHost: mailbox?.imapHost ?? '',
    imapPort: String(mailbox?.imapPort ?? DEFAULT_PORTS.imap),
    imapTls: mailbox?.imapTls ?? 'implicit',
    imapUsername: mailbox?.imapUsername ?? '',
    smtpHost: mailbox?.smtpHost ?? '',
    smtpPort: String(mailbox?.smtpPort ?? DEFAULT_PORTS.smtp),
    smtpTls: mailbox?.smtpTls ?? 'implicit',
    smtpUsername: mailbox?.smtpUsername ?? '',
  };
}

function fillServerSettings(form: ImapForm, provider: MailProviderResponse | undefined): void {
  for (const protocol of PROTOCOLS) {
    const server = provider?.[protocol];
    form.setValue(`${protocol}Host`, server?.host ?? '');
    form.setValue(`${protocol}Port`, String(server?.port ?? DEFAULT_PORTS[protocol]));
    form.setValue(`${protocol}Tls`, server?.tls ?? 'implicit');
    form.setValue(`${protocol}Username`, server?.username ?? '');
  }
}

interface ImapFormState {
  form: ImapForm;
  provider: MailProviderResponse | undefined;
  /** Looks up the typed address once, and fills in its servers unless the user typed a host. */
  discoverServers(): Promise<void>;
}

export function useImapForm(
  mailbox: MailboxResponse | undefined,
  suggestedAddress: string,
): ImapFormState {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getInitialValues(mailbox, suggestedAddress),
  });
  const [provider, setProvider] = useState<MailProviderResponse>();
  const lastDiscovery = useRef({ address: '', imapHost: '' });

  async function discoverServers(): Promise<void> {
    const typedAddress = form.getValues('address');
    const { data: address } = formSchema.shape.address.safeParse(typedAddress);
    if (!address || address === lastDiscovery.current.address) {
      return;
    }
    // Without an answer, the user can still enter the servers by hand.
    const result = await fetchMailProvider(address).catch(() => undefined);
    if (form.getValues('address') !== typedAddress) {
      return;
    }
    if (form.getValues('imapHost') === lastDiscovery.current.imapHost) {
      fillServerSettings(form, result);
    }
    lastDiscovery.current = { address: result ? address : '', imapHost: result?.imap?.host ?? '' };
    setProvider(result);
  }

  const typedAddress = useWatch({ control: form.control, name: 'address' });
  const handleTypingPause = useEffectEvent(discoverServers);
  useEffect(() => {
    const timer = setTimeout(() => void handleTypingPause(), DISCOVERY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedAddress]);

  return { form, provider, discoverServers };
}
