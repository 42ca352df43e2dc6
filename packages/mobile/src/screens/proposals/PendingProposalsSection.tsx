import { Button, ConfirmDialog, Row, Section } from '@courlis/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProposalKind, type ProposalResponse } from '../../data/api/generated';
import {
  useConfirmProposalsMutation,
  useDeclineProposalsMutation,
  usePendingProposalsQuery,
} from '../../data/proposals';
import { ProposalCard } from './ProposalCard';

interface Batch {
  decision: 'confirm' | 'decline';
  /** Fixed when the dialog opens, so that a proposal that arrives later is not included unseen. */
  proposals: ProposalResponse[];
}

function BatchDialog({ decision, proposals, onClose }: Batch & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('assistants');
  const mutations = {
    confirm: useConfirmProposalsMutation(),
    decline: useDeclineProposalsMutation(),
  };
  const effects = Object.values(ProposalKind).flatMap((kind) => {
    const count = proposals.filter((proposal) => proposal.kind === kind).length;
    return count > 0 ? [t(`batch.effects.${kind}`, { count })] : [];
  });
  const proposalIds = proposals.map(({ id }) => id);
  return (
    <ConfirmDialog
      visible
      destructive={false}
      title={t(`batch.${decision}Title`, { total: proposals.length })}
      message={decision === 'confirm' ? effects.join('\n') : t('batch.noEffect')}
      confirmLabel={t(`batch.${decision}`)}
      loading={mutations[decision].isPending}
      onConfirm={() => mutations[decision].mutate(proposalIds, { onSettled: onClose })}
      onClose={onClose}
    />
  );
}

export function PendingProposalsSection(): ReactNode {
  const { t } = useTranslation('assistants');
  const proposals = usePendingProposalsQuery().data ?? [];
  const [batch, setBatch] = useState<Batch>();
  return (
    <>
      {proposals.length > 0 && (
        <Section title={t('batch.title', { count: proposals.length })}>
          {proposals.map((proposal) => (
            <ProposalCard key={proposal.id} proposal={proposal} />
          ))}
          {proposals.length > 1 && (
            <Row gap="sm" wrap>
              <Button
                flex
                variant="tonal"
                label={t('batch.confirm')}
                onPress={() => setBatch({ decision: 'confirm', proposals })}
              />
              <Button
                flex
                label={t('batch.decline')}
                onPress={() => setBatch({ decision: 'decline', proposals })}
              />
            </Row>
          )}
        </Section>
      )}
      {batch && <BatchDialog {...batch} onClose={() => setBatch(undefined)} />}
    </>
  );
}
