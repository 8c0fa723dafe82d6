import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DocumentScreen } from '@/components/documents/DocumentScreen';

export default function DocumentRoute(): ReactElement {
  return <DocumentScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
