import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MyApplicationsScreen } from '@/components/applications/MyApplicationsScreen';

export default function MyApplicationsRoute(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return <MyApplicationsScreen filter={filter} />;
}
