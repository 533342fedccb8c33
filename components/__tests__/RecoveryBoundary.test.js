import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import RecoveryBoundary from '../RecoveryBoundary.js';

it('renders its screen again after Try again', () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Rendering failed');
  });
  render(
    <RecoveryBoundary>
      <Content />
    </RecoveryBoundary>,
  );
  Content.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
