import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompareScreen } from '@/components/sync/compare/CompareScreen';

export default function CompareRoute(): ReactElement {
  return <CompareScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
