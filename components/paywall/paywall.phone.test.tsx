import { render, screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { fakeStore, resetFakeStore } from '@/services/billing/testing/fake-store-billing';
import { useNoticeStore } from '@/store/notice-store';
import { useProStore } from '@/store/pro-store';

import { Paywall } from './paywall';

jest.mock('@/modules/store-billing', () =>
  jest.requireActual('@/services/billing/testing/fake-store-billing'),
);
jest.mock('@/components/ui/icon', () => ({ Icon: () => null }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

beforeEach(() => {
  resetFakeStore();
  useProStore.setState(useProStore.getInitialState());
});

test("a phone sells at its store's prices, and then links to that store", async () => {
  const [name, host] = Platform.select({
    ios: ['the App Store', 'apps.apple.com'],
    android: ['Google Play', 'play.google.com'],
  });
  render(<Paywall onClose={jest.fn()} />);
  expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
  expect(await screen.findByText(/7 days free, then 34,99 € a year/)).toHaveTextContent(
    RegExp(name),
  );
  expect(screen.queryByText('Test store')).toBeNull();

  await press('button', 'Start free trial');
  await press('link', 'Manage subscription');
  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(host));
});

test("a refusal shows the store's reason", async () => {
  fakeStore.sheet = 'refused';
  render(<Paywall onClose={jest.fn()} />);
  await press('button', 'Start free trial');
  expect(useNoticeStore.getState().notice.message).toBe(
    'Purchases are switched off on this phone.',
  );
});

test('a later visit still shows a pending payment in place of the plans', async () => {
  fakeStore.sheet = 'pending';
  const { unmount } = render(<Paywall onClose={jest.fn()} />);
  await press('button', 'Start free trial');
  await screen.findByText('Payment pending');
  unmount();

  render(<Paywall onClose={jest.fn()} />);
  await screen.findByText('Payment pending');
  expect(screen.queryByRole('radio')).toBeNull();
  await press('button', 'Choose another plan');
  expect(screen.getByText('Yearly is awaiting payment')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});
