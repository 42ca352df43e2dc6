import { t } from 'i18next';
import { z } from 'zod';
import type { LetterResponse, PostalAddress } from '../../data/api/generated';
import { SaveLetterDraftBody } from '../../data/api/generatedSchemas';
import type { DraftWithFile } from '../../data/letters';
import type { AttachmentReference } from '../../data/threadMessages';
import type { LocalFile } from '../../runtime/services';

/** Either the draft to edit, or what a thread suggests for a new letter. */
export interface LetterFormParams {
  letter?: LetterResponse;
  subject?: string;
  recipient?: Partial<PostalAddress>;
  threadPdfs?: AttachmentReference[];
}

/** With neither `attachmentId` nor `pickedFile`, the draft keeps the PDF that it has. */
interface PdfChoice {
  attachmentId?: string;
  pickedFile?: LocalFile;
}

export const CONTENT_SOURCES = ['text', 'pdf'] as const;

const EMPTY_ADDRESS: Required<PostalAddress> = {
  company: '',
  name: '',
  building: '',
  street: '',
  locality: '',
  postcode: '',
  city: '',
};

export const letterFormSchema = SaveLetterDraftBody.omit({ attachmentId: true })
  .extend({ source: z.enum(CONTENT_SOURCES), pdf: z.custom<PdfChoice>().nullable() })
  .refine(({ source, text }) => source !== 'text' || text.trim() !== '', {
    path: ['text'],
    error: () => t('validation.required'),
  })
  .refine(({ source, pdf }) => source !== 'pdf' || pdf !== null, {
    path: ['pdf'],
    error: () => t('form.pdfRequired', { ns: 'letters' }),
  });

export type LetterFormValues = z.input<typeof letterFormSchema>;

export function getInitialValues(
  { letter, subject = '', recipient }: LetterFormParams,
  sender: Partial<PostalAddress>,
): LetterFormValues {
  const hasUploadedPdf = letter?.text === '' && letter.pageCount > 0;
  return {
    recipientAddress: letter?.recipientAddress ?? { ...EMPTY_ADDRESS, ...recipient },
    senderAddress: letter?.senderAddress ?? { ...EMPTY_ADDRESS, ...sender },
    subject: letter?.subject ?? subject,
    text: letter?.text ?? '',
    source: letter?.text === '' ? 'pdf' : 'text',
    pdf: hasUploadedPdf ? {} : null,
  };
}

export function toDraftWithFile(values: z.output<typeof letterFormSchema>): DraftWithFile {
  const { source, pdf, ...draft } = values;
  if (source === 'text') {
    return { draft };
  }
  return {
    draft: { ...draft, text: '', attachmentId: pdf?.attachmentId },
    pickedFile: pdf?.pickedFile,
  };
}
