import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ApplicationScreen } from '@/components/applications/ApplicationScreen';

export default function ApplicationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ApplicationScreen key={id} id={id} />;
}
