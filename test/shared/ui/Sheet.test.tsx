import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, Sheet, Text } from '@/shared/ui';
import { renderWithProviders } from '@test/support/render';

function SheetExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Market Square">
        <Text>Departures</Text>
      </Sheet>
    </>
  );
}

async function openSheet() {
  await renderWithProviders(<SheetExample />);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByRole('heading', { name: 'Market Square' });
}

test('hides what is behind an open sheet from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('returns to the screen when the close button is pressed', async () => {
  await openSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(screen.queryByText('Departures')).toBeNull();
});
