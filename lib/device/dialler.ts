import { Linking } from 'react-native';

/** The first number in a phone field, as digits. A second number, an extension or a dial code is left out. */
export function dialableNumber(phone: string | null): string | null {
  const first = /\+?\(?\d[\d\s().-]*/.exec(phone ?? '')?.[0] ?? '';
  // In "+44 (0)20…" the zero is for calls from within the country.
  const digits = first.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return digits || null;
}

/** Hands a number to the device's dialler. Resolves to false where there is none, as on most tablets. */
export function dial(number: string): Promise<boolean> {
  return Linking.openURL(`tel:${number}`).then(
    () => true,
    () => false,
  );
}
