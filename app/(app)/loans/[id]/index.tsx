import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LoanScreen } from '@/components/loans/LoanScreen';

export default function LoanRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LoanScreen key={id} id={id} />;
}
