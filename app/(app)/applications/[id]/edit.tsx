import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditApplicationScreen } from '@/components/applications/EditApplicationScreen';

export default function EditApplicationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditApplicationScreen key={id} id={id} />;
}
