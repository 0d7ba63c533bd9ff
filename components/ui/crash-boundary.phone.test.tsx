import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashBoundary } from './crash-boundary';

const mockReported = [];
jest.mock('@/services/crash-reports/crash-reports', () => ({
  reportError: (error) => mockReported.push(error),
}));
jest.mock('./icon', () => ({ Icon: () => null }));

test('a failed render is reported, and the user can carry on', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('boom');
  const renderChild = jest.fn(() => {
    throw error;
  });
  const Child = () => renderChild();
  render(
    <CrashBoundary>
      <Child />
    </CrashBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(mockReported).toEqual([error]);

  renderChild.mockReturnValue(<Text>Setup</Text>);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Setup')).toBeOnTheScreen();
});
