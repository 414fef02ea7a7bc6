import { screen } from '@testing-library/react-native';

import { ErrorBoundary } from '@/providers/ErrorBoundary';
import { Text } from '@/shared/ui';
import { pressButton } from '@test/support/interactions';
import { renderWithProviders } from '@test/support/render';

test('offers a way back after a rendering error', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn((): React.ReactNode => {
    throw new Error('Rendering failed');
  });
  await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Back to the map');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
