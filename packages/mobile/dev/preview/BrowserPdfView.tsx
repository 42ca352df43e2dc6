import type { ReactNode } from 'react';
import type { PdfViewProps } from '../../src/runtime/services';

export function BrowserPdfView({ file }: PdfViewProps): ReactNode {
  return (
    <iframe
      title={file.name}
      src={`${file.uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  );
}
