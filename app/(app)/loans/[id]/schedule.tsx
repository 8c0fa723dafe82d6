import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScheduleScreen } from '@/components/loans/ScheduleScreen';

export default function ScheduleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScheduleScreen key={id} id={id} />;
}
