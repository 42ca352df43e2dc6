import { Button, type ButtonProps } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import type { EventResponse } from '../../data/api/generated';

export function JoinButton({
  event,
  ...button
}: { event: EventResponse } & Omit<ButtonProps, 'onPress'>): ReactNode {
  const navigation = useNavigation();
  const { videoRoom: url, title } = event;
  return (
    url !== null && (
      <Button
        {...button}
        icon={Video}
        onPress={() => navigation.navigate('VideoRoom', { url, title })}
      />
    )
  );
}
