import { useLocalSearchParams } from 'expo-router';

/** The invitation code in the screen's address. */
export function useLinkedCode(): string | undefined {
  const { codigo } = useLocalSearchParams();
  return (typeof codigo === 'string' && codigo) || undefined;
}
