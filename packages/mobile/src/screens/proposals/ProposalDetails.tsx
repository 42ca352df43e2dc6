import { Column, Icon, Row, Tag, Text } from '@courlis/ui';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import type { DealResponse, DealStage, ProposalResponse } from '../../data/api/generated';
import { formatMoney } from '../../i18n/formats';

function EmailDetails({ proposal }: { proposal: ProposalResponse }): ReactNode {
  const { t } = useTranslation('assistants');
  const fields = [
    [t('proposal.from'), proposal.fromAddress],
    [t('proposal.to'), proposal.to.join(', ')],
    [t('proposal.subject'), proposal.subject],
  ];
  return (
    <>
      <Text variant="heading">{t('proposal.sendTitle')}</Text>
      <Column gap="xs">
        {fields.map(([label, value]) => (
          <Row key={label} gap="sm" align="baseline">
            <Text variant="label">{label}</Text>
            <Text flex variant="bodySmall">
              {value}
            </Text>
          </Row>
        ))}
      </Column>
      <Divider />
      <Text selectable variant="bodySmall" color="textBody">
        {proposal.body}
      </Text>
    </>
  );
}

function DealMoveDetails({ deal, stage }: { deal: DealResponse; stage: DealStage }): ReactNode {
  const { t } = useTranslation(['assistants', 'pipeline']);
  const stageName = t(`pipeline:stages.${stage}`);
  return (
    <>
      <Text variant="heading">
        {t('proposal.moveTitle', { title: deal.title, stage: stageName })}
      </Text>
      <Row justify="space-between" gap="sm" wrap>
        <Row gap="sm">
          {deal.stage !== stage && (
            <>
              <Tag label={t(`pipeline:stages.${deal.stage}`)} />
              <Icon source={ArrowRight} size={14} color="textTertiary" />
            </>
          )}
          <Tag label={stageName} tone={stage === 'lost' ? 'error' : 'primary'} />
        </Row>
        <Text variant="figureLarge">{formatMoney(deal.value, deal.currency)}</Text>
      </Row>
    </>
  );
}

/** Everything that confirming will do. Nothing is shortened. */
export function ProposalDetails({ proposal }: { proposal: ProposalResponse }): ReactNode {
  const { t } = useTranslation('assistants');
  const { kind, subject, deal, stage } = proposal;
  switch (kind) {
    case 'send_email':
      return <EmailDetails proposal={proposal} />;
    case 'move_deal':
      return deal && stage && <DealMoveDetails deal={deal} stage={stage} />;
    case 'archive_thread':
      return <Text variant="heading">{t('proposal.archiveTitle', { subject })}</Text>;
  }
}
