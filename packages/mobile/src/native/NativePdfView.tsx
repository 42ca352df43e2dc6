import { colors } from '@courlis/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../runtime/services';

export function NativePdfView({ file, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf source={{ uri: file.uri }} trustAllCerts={false} onError={onError} style={styles.pdf} />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.background },
});
