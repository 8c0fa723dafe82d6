import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Alert, Platform } from 'react-native';
import { PASSWORD } from './fakeApi';

export * from './fakeApi';
export * from './fakeLending';
export * from './records';

/** Launches the whole app, with fake timers. */
export function launchApp() {
  return renderRouter('./app');
}

export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(target));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Picks an option of a `SelectField`, as the platform’s picker would. */
export async function choose(label, optionLabel) {
  if (Platform.OS === 'ios') await press(label);
  else await screen.findByLabelText(label);
  const picker = screen.UNSAFE_root.findAll(
    (node) => node.props.onValueChange && node.props.children?.some?.((item) => item.props.label === optionLabel),
  )[0];
  act(() =>
    picker.props.onValueChange(picker.props.children.find((item) => item.props.label === optionLabel).props.value),
  );
}

/** Answers every native confirmation with the button of this label. */
export function answerAlerts(label) {
  return jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons.find(({ text }) => text === label).onPress());
}

export async function signInAs({ email }, password = PASSWORD) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

/** Launches the app, signs the user in and opens `address`. Start a fake API first. */
export async function openAppAs(user, address?) {
  const app = launchApp();
  await signInAs(user);
  await screen.findByText(/^Good /);
  if (address) act(() => router.navigate(address));
  return app;
}
