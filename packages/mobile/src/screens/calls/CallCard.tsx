import {
  Avatar,
  Card,
  Column,
  IconAvatar,
  MIN_TOUCH_SIZE,
  Row,
  Tag,
  Text,
  type Tone,
  Touchable,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CallOutcome, CallResponse } from '../../data/api/generated';
import { formatDayAndTime, formatTime } from '../../i18n/formats';
import { formatCallDuration, getCallerName } from './callFormats';
import { Voicemail } from './Voicemail';

const OUTCOME_TONES: Record<CallOutcome, Tone> = {
  answered: 'neutral',
  booked: 'primary',
  voicemail: 'warning',
  transferred: 'neutral',
};

export function CallSummary({ call, detail }: { call: CallResponse; detail: string }): ReactNode {
  const { t } = useTranslation('receptionist');
  const name = getCallerName(call);
  return (
    <Row gap="md" style={styles.summary}>
      {name === call.contact?.displayName ? <Avatar name={name} /> : <IconAvatar icon={Phone} />}
      <Column flex>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
      <Tag label={t(`calls.outcomes.${call.outcome}`)} tone={OUTCOME_TONES[call.outcome]} />
    </Row>
  );
}

export function CallCard({ call }: { call: CallResponse }): ReactNode {
  const navigation = useNavigation();
  const result = call.appointment
    ? formatDayAndTime(call.appointment.start)
    : formatCallDuration(call);
  return (
    <Card>
      <Column gap="xs">
        <Touchable onPress={() => navigation.navigate('Call', { callId: call.id })}>
          <CallSummary call={call} detail={`${formatTime(call.startedAt)} · ${result}`} />
        </Touchable>
        {call.voicemailSeconds > 0 && <Voicemail key={call.id} call={call} maxLineCount={3} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE },
});
