import { fireEvent, screen } from '@testing-library/react-native';

import { AccountPage } from '@/ui/account/AccountPage';
import { DeleteAccountPage } from '@/ui/account/DeleteAccountPage';
import { NewCredentialsPage } from '@/ui/account/NewCredentialsPage';

import { createFakeServices } from '../../support/fakeServices';
import { advanceTime, renderScreen } from '../../support/renderScreen';
import { createError, signIn } from '../../support/storeBilling';

jest.mock('@/ui/primitives/useDiscardGuard', () => ({
  useDiscardGuard: () => ({ discardDialog: null, releaseGuard: jest.fn() }),
}));

const CREDENTIALS = { Email: ' Storm@Example.org ', Password: 'correct horse battery' };

async function submitForm(values: Record<string, string>, buttonName: string) {
  for (const [label, value] of Object.entries(values))
    fireEvent.changeText(screen.getByLabelText(label), value);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime();
}

test('a wrong password is shown beside its field', async () => {
  const { services } = await renderScreen(<AccountPage />);
  services.server.handlers.set('/account/session', () => createError(401, 'invalid_credentials'));
  await submitForm(CREDENTIALS, 'Sign in');
  expect(screen.getByText('The email or password is wrong.')).toBeOnTheScreen();
});

test('a sign-in without a connection says so and keeps the input', async () => {
  await renderScreen(<AccountPage />);
  await submitForm(CREDENTIALS, 'Sign in');
  expect(screen.getByText('Couplet cannot be reached')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.Password);
});

test('a short password is refused before any mail is requested', async () => {
  const { services } = await renderScreen(<NewCredentialsPage purpose="signUp" />);
  await submitForm({ ...CREDENTIALS, Password: 'short' }, 'Email me a code');
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(services.server.getRequests('/account/codes')).toEqual([]);
});

test('a reset sends the new password together with the mailed code', async () => {
  const { services } = await renderScreen(<NewCredentialsPage purpose="resetPassword" />);
  services.server.handlers.set('/account/codes', () => ({ status: 202 }));
  await submitForm({ Email: CREDENTIALS.Email, 'New password': CREDENTIALS.Password }, 'Email me a code');
  await submitForm({ Code: '123 456' }, 'Set new password');
  expect(JSON.parse(services.server.getRequests('/account/password')[0]!.data)).toEqual({
    email: 'storm@example.org',
    password: CREDENTIALS.Password,
    code: '123456',
  });
});

test('a deletion is confirmed', async () => {
  const services = createFakeServices();
  await signIn(services);
  services.server.handlers.set('/account/deletion', () => ({ status: 204 }));
  await renderScreen(<DeleteAccountPage />, services);
  await submitForm({ Password: CREDENTIALS.Password }, 'Delete my account');
  expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
});
