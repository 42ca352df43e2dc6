import { EmptyState, Screen } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import MicOff from 'lucide-react-native/icons/mic-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StackHeader } from '../../components/StackHeader';
import { useUserQuery } from '../../data/user';
import type { RootScreenProps } from '../../navigation/routes';
import { getServices, type MediaPermission } from '../../runtime/services';

type MediaAccess = Record<MediaPermission, boolean>;

async function requestMediaAccess(): Promise<MediaAccess> {
  const { mediaPermissions } = getServices();
  return {
    microphone: await mediaPermissions.request('microphone'),
    camera: await mediaPermissions.request('camera'),
  };
}

function RoomPage({ url, isAudioOnly }: { url: string; isAudioOnly: boolean }): ReactNode {
  const { t } = useTranslation(['video', 'common']);
  const navigation = useNavigation();
  const { WebView } = getServices();
  const name = useUserQuery().data?.name ?? '';
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title={t('common:loadFailed')}
        message={t('common:errors.network_error')}
        action={{ label: t('common:retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  const uri = `${url}#name=${encodeURIComponent(name)}${isAudioOnly ? '&audioOnly' : ''}`;
  // The page's only message says that the user left.
  return (
    <WebView
      label={t('room')}
      source={{ uri }}
      onMessage={() => navigation.goBack()}
      onError={() => setHasFailed(true)}
      style={styles.room}
    />
  );
}

interface AccessNoticeProps {
  access: MediaAccess | undefined;
  onRetry: () => void;
  onJoinWithAudio: () => void;
}

function AccessNotice({ access, onRetry, onJoinWithAudio }: AccessNoticeProps): ReactNode {
  const { t } = useTranslation(['video', 'common']);
  const settingsAction = {
    label: t('openSettings'),
    onPress: () => void getServices().mediaPermissions.openSettings(),
  };
  if (!access) {
    return <EmptyState icon={Video} title={t('asking.title')} message={t('asking.message')} />;
  }
  if (!access.microphone) {
    return (
      <EmptyState
        icon={MicOff}
        tone="warning"
        title={t('microphoneDenied.title')}
        message={t('microphoneDenied.message')}
        action={{ ...settingsAction, variant: 'primary' }}
        secondaryAction={{ label: t('common:retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyState
      icon={VideoOff}
      tone="warning"
      title={t('cameraDenied.title')}
      message={t('cameraDenied.message')}
      action={{ label: t('joinWithAudio'), variant: 'primary', onPress: onJoinWithAudio }}
      secondaryAction={settingsAction}
    />
  );
}

export function VideoRoomScreen({ route }: RootScreenProps<'VideoRoom'>): ReactNode {
  const { url, title } = route.params;
  const { data: access, mutate: requestAccess } = useMutation({ mutationFn: requestMediaAccess });
  const [isAudioOnly, setIsAudioOnly] = useState(false);
  useEffect(() => requestAccess(), [requestAccess]);
  return (
    <Screen header={<StackHeader isModal title={title} />}>
      <OfflineBanner />
      {access?.microphone && (access.camera || isAudioOnly) ? (
        <RoomPage url={url} isAudioOnly={isAudioOnly} />
      ) : (
        <AccessNotice
          access={access}
          onRetry={requestAccess}
          onJoinWithAudio={() => setIsAudioOnly(true)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
});
