import {
  Button,
  ConfirmDialog,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  SettingsSkeleton,
} from '@courlis/ui';
import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copyToClipboard } from '../../components/copyToClipboard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { PhoneNumberResponse } from '../../data/api/generated';
import {
  useFreeNumbersQuery,
  useReceptionistQuery,
  useUpdateReceptionistMutation,
} from '../../data/receptionist';

function NumberPicker(): ReactNode {
  const { t } = useTranslation('receptionist');
  const query = useFreeNumbersQuery();
  const update = useUpdateReceptionistMutation();
  return (
    <QueryView query={query} skeleton={<SettingsSkeleton />}>
      {(numbers) =>
        numbers.length === 0 ? (
          <EmptyState
            icon={PhoneOff}
            tone="neutral"
            title={t('number.noneFreeTitle')}
            message={t('number.noneFreeMessage')}
          />
        ) : (
          <ScrollContent>
            <Section title={t('number.choose')} footnote={t('number.chooseHint')}>
              <ListGroup>
                {numbers.map(({ number, displayNumber }) => (
                  <ListRow
                    key={number}
                    icon={Phone}
                    label={displayNumber}
                    disabled={update.isPending}
                    onPress={() => update.mutate({ phoneNumber: number, enabled: true })}
                  />
                ))}
              </ListGroup>
            </Section>
          </ScrollContent>
        )
      }
    </QueryView>
  );
}

function CopyRow({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <ListRow
      icon={Copy}
      label={label}
      description={text}
      chevron={false}
      onPress={() => copyToClipboard(text)}
    />
  );
}

/** The codes are those of 3GPP TS 22.030. They are copied, because iOS lets no app dial them. */
function ForwardingInstructions({ number, displayNumber }: PhoneNumberResponse): ReactNode {
  const { t } = useTranslation('receptionist');
  const update = useUpdateReceptionistMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ScrollContent>
      <ListGroup>
        <CopyRow label={t('number.own')} text={displayNumber} />
      </ListGroup>
      <Section title={t('forwarding.title')} footnote={t('forwarding.hint')}>
        <ListGroup>
          <CopyRow label={t('forwarding.missed')} text={`**004*${number}#`} />
          <CopyRow label={t('forwarding.all')} text={`**21*${number}#`} />
          <CopyRow label={t('forwarding.stop')} text="##002#" />
        </ListGroup>
      </Section>
      <Button label={t('number.release')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title={t('number.releaseTitle')}
        message={t('number.releaseMessage')}
        confirmLabel={t('number.releaseConfirm')}
        loading={update.isPending}
        onConfirm={() => update.mutate({ phoneNumber: null })}
        onClose={() => setIsConfirming(false)}
      />
    </ScrollContent>
  );
}

export function ReceptionistNumberScreen(): ReactNode {
  const { t } = useTranslation('receptionist');
  const query = useReceptionistQuery();
  return (
    <Screen header={<StackHeader title={t('number.title')} />}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {({ phoneNumber }) =>
          phoneNumber ? <ForwardingInstructions {...phoneNumber} /> : <NumberPicker />
        }
      </QueryView>
    </Screen>
  );
}
