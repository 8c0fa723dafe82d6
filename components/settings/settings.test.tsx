import { act, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { currentLanguage, restoreLanguage } from '@/lib/i18n';
import { openAppAs, press, startFakeApi, users } from '@/lib/testing';

it('shows the profile, and keeps the chosen language for the next launch', async () => {
  startFakeApi();
  await openAppAs(users.approver, '/settings');
  await screen.findByText('Credit approver');
  expect(screen.getByText('USD 1,000,000.00')).toBeTruthy();
  expect(screen.getByText(/Spanish is model-translated/)).toBeTruthy();

  await press('Español', 'radio');
  await screen.findByText('USD 1.000.000,00');
  await act(async () => {
    await i18next.changeLanguage('en');
    await restoreLanguage();
  });
  expect(currentLanguage()).toBe('es');
});
