import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Linking } from 'react-native';
import { getServices, type LocalFile } from '../runtime/services';
import {
  getMessageContent,
  type InlineImageList,
  listInlineImages,
  type MessageAttachment,
  type ThreadMessage,
  unsubscribeFromList,
  type UnsubscribeResult,
} from './api/generated';
import { downloadApiFile, SLOW_REQUEST_OPTIONS } from './httpClient';
import { refreshThreads } from './threadCache';

export type AttachmentReference = Pick<MessageAttachment, 'id' | 'name' | 'contentType'>;

/** Loads a message whose body the thread's detail left out. */
export function useMessageContentQuery(messageId: string): UseQueryResult<ThreadMessage> {
  return useQuery({
    queryKey: ['messageContent', messageId],
    queryFn: () => getMessageContent(messageId),
  });
}

export function useInlineImagesQuery(
  messageId: string,
  enabled: boolean,
): UseQueryResult<InlineImageList> {
  return useQuery({
    queryKey: ['inlineImages', messageId],
    queryFn: () => listInlineImages(messageId, SLOW_REQUEST_OPTIONS),
    enabled,
    staleTime: 'static',
    meta: { isEphemeral: true },
  });
}

function downloadAttachmentFile({
  id,
  name,
  contentType,
}: AttachmentReference): Promise<LocalFile> {
  const path = `/api/v1/attachments/${encodeURIComponent(id)}/content`;
  return downloadApiFile(path, { name, contentType });
}

export function useAttachmentFileQuery(attachment: AttachmentReference): UseQueryResult<LocalFile> {
  return useQuery({
    queryKey: ['attachmentFile', attachment.id],
    queryFn: () => downloadAttachmentFile(attachment),
    staleTime: 'static',
    meta: { isEphemeral: true },
  });
}

export function useShareAttachmentMutation(): UseMutationResult<void, Error, AttachmentReference> {
  return useMutation({
    async mutationFn(attachment) {
      await getServices().files.shareFile(await downloadAttachmentFile(attachment));
    },
  });
}

/** Opens `url` outside the app. A Courlis link gets the device id, so the visit is not tracked. */
export async function openMailLink(url: string): Promise<void> {
  const { apiUrl, device } = getServices();
  if (!url.startsWith(`${apiUrl}/t/`)) {
    return Linking.openURL(url);
  }
  const [path] = url.split(/[?#]/);
  return Linking.openURL(`${path}?deviceId=${encodeURIComponent(await device.getId())}`);
}

export function useUnsubscribeMutation(
  threadId: string,
): UseMutationResult<UnsubscribeResult, Error, string> {
  return useMutation({
    async mutationFn(messageId) {
      const result = await unsubscribeFromList(messageId, SLOW_REQUEST_OPTIONS);
      if (result.webUrl) {
        await openMailLink(result.webUrl);
      }
      return result;
    },
    onSuccess: () => refreshThreads([threadId]),
  });
}
