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
import { downloadApiFile } from './httpClient';
import { queryClient } from './queryClient';
import { refreshThreads } from './threadCache';

/** For requests during which the server waits for another host. */
const RELAYED_REQUEST_OPTIONS = { timeout: 60_000 };
const ATTACHMENT_FILE_KEY = 'attachmentFile';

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
    queryFn: () => listInlineImages(messageId, RELAYED_REQUEST_OPTIONS),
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
    queryKey: [ATTACHMENT_FILE_KEY, attachment.id],
    queryFn: () => downloadAttachmentFile(attachment),
    staleTime: 'static',
    meta: { isEphemeral: true },
  });
}

export function useShareAttachmentMutation(): UseMutationResult<void, Error, AttachmentReference> {
  return useMutation({
    async mutationFn(attachment) {
      const previewedFile = queryClient.getQueryData<LocalFile>([
        ATTACHMENT_FILE_KEY,
        attachment.id,
      ]);
      await getServices().files.shareFile(
        previewedFile ?? (await downloadAttachmentFile(attachment)),
      );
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
      const result = await unsubscribeFromList(messageId, RELAYED_REQUEST_OPTIONS);
      if (result.webUrl) {
        await openMailLink(result.webUrl);
      }
      return result;
    },
    onSuccess: () => refreshThreads([threadId]),
  });
}
