import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewActionScreen } from '@/components/recovery/action/EditorScreens';

export default function NewActionRoute(): ReactElement {
  const { loan } = useLocalSearchParams<{ loan?: string }>();
  return <NewActionScreen key={loan} loanId={loan} />;
}
