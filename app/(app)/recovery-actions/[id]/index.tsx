import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionScreen } from '@/components/recovery/action/ActionScreen';

export default function ActionRoute(): ReactElement {
  const { id, loan } = useLocalSearchParams<{ id: string; loan?: string }>();
  return <ActionScreen key={id} id={id} loanId={loan} />;
}
