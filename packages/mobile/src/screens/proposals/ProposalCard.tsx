import { AiCard, Button, Row, SelectSheet, spacing, Tag, Text } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DealStage, type ProposalResponse } from '../../data/api/generated';
import {
  useConfirmProposalsMutation,
  useDeclineProposalsMutation,
  useUpdateProposalMutation,
} from '../../data/proposals';
import { ProposalDetails } from './ProposalDetails';

function ChangeStageButton({ proposal }: { proposal: ProposalResponse }): ReactNode {
  const { t } = useTranslation(['common', 'pipeline']);
  const [isOpen, setIsOpen] = useState(false);
  const update = useUpdateProposalMutation(proposal.id);
  return (
    <>
      <Button
        size="small"
        label={t('edit')}
        loading={update.isPending}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={proposal.subject}
        options={Object.values(DealStage).map((value) => ({
          value,
          label: t(`pipeline:stages.${value}`),
        }))}
        value={proposal.stage ?? undefined}
        onChange={(stage) => update.mutate({ stage })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function ReviewButton({ proposal }: { proposal: ProposalResponse }): ReactNode {
  const { t } = useTranslation(['assistants', 'common']);
  const navigation = useNavigation();
  const { kind, threadId } = proposal;
  switch (kind) {
    case 'move_deal':
      return <ChangeStageButton proposal={proposal} />;
    case 'send_email':
      return (
        <Button
          size="small"
          label={t('common:edit')}
          onPress={() => navigation.navigate('EditProposal', { proposal })}
        />
      );
    case 'archive_thread':
      return (
        threadId !== null && (
          <Button
            size="small"
            label={t('proposal.open')}
            onPress={() => navigation.navigate('Thread', { threadId })}
          />
        )
      );
  }
}

function ProposalActions({ proposal }: { proposal: ProposalResponse }): ReactNode {
  const { t } = useTranslation(['assistants', 'common']);
  const confirm = useConfirmProposalsMutation();
  const decline = useDeclineProposalsMutation();
  return (
    <Row gap="sm" wrap style={styles.actions}>
      <Button
        flex
        variant="tonal"
        size="small"
        label={t('common:confirm')}
        loading={confirm.isPending}
        disabled={decline.isPending}
        onPress={() => confirm.mutate([proposal.id])}
      />
      <ReviewButton proposal={proposal} />
      <Button
        size="small"
        label={t('proposal.decline')}
        loading={decline.isPending}
        disabled={confirm.isPending}
        onPress={() => decline.mutate([proposal.id])}
      />
    </Row>
  );
}

export function ProposalCard({ proposal }: { proposal: ProposalResponse }): ReactNode {
  const { t } = useTranslation('assistants');
  const { state, assistantLabel } = proposal;
  const stateTags = {
    pending: null,
    confirmed: <Tag tone="primary" icon={Check} label={t('outcomes.confirmed')} />,
    declined: <Tag label={t('outcomes.declined')} />,
  };
  return (
    <AiCard
      label={t(state === 'pending' ? 'proposal.pending' : 'proposal.closed')}
      accessory={stateTags[state]}
    >
      <ProposalDetails proposal={proposal} />
      {assistantLabel !== null && (
        <Text variant="caption" color="textTertiary">
          {t('proposal.author', { name: assistantLabel })}
        </Text>
      )}
      {state === 'pending' && <ProposalActions proposal={proposal} />}
    </AiCard>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
});
