import Constants, { ExecutionEnvironment } from 'expo-constants';
import { lazy, type ReactElement, Suspense } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loaded';
import { colors } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { PdfPagesProps } from '@/lib/documents/ports';

// Expo Go lacks this library's native code, and would crash on importing it.
const Pdf = lazy(() => import('react-native-pdf'));

const FIT_WIDTH = 0;

export function PdfPages({ file, onError }: PdfPagesProps): ReactElement {
  const { t } = useTranslation('documents');
  if (Constants.executionEnvironment === ExecutionEnvironment.StoreClient) {
    return <EmptyState icon="share-outline" title={t('viewer.noViewer')} text={t('viewer.noViewerText')} />;
  }
  return (
    <Suspense fallback={<Loading />}>
      <Pdf
        source={{ uri: file.uri }}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        renderActivityIndicator={() => <Loading />}
        onError={onError}
        style={styles.pages}
      />
    </Suspense>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: colors.page } });
