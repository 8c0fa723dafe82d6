import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditActionScreen } from '@/components/recovery/action/EditorScreens';

export default function EditActionRoute(): ReactElement {
  const { id, loan } = useLocalSearchParams<{ id: string; loan?: string }>();
  return <EditActionScreen key={id} id={id} loanId={loan} />;
}
