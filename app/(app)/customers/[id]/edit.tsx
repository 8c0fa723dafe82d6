import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditCustomerScreen } from '@/components/customers/CustomerFormScreen';

export default function EditCustomerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditCustomerScreen key={id} id={id} />;
}
