import { fireEvent, screen } from '@testing-library/react-native';

import { ContactsScreen } from '@/features/contacts';
import { renderWithProviders } from '@test/support/render';
import { stubApi } from '@test/support/stub-api';

const contacts = [
  { id: '1', group: 'Buses', name: 'Enquiries', phone: '+44 (0)116 496 0100' },
  { id: '2', group: 'Roads', name: 'Potholes', email: 'roads@council.example' },
  { id: '3', group: 'Buses', name: 'Passes', phone: '0116 496 0101' },
];

async function renderContacts() {
  stubApi({ 'GET /contacts': { contacts } });
  const result = await renderWithProviders(<ContactsScreen />);
  await screen.findByText('Enquiries');
  return result;
}

test('shows each group once', async () => {
  await renderContacts();

  expect(screen.getAllByRole('heading', { name: 'Buses' })).toHaveLength(1);
});

test('dials a number without its formatting', async () => {
  const { platform } = await renderContacts();

  fireEvent.press(screen.getByRole('button', { name: 'Call Enquiries' }));

  expect(platform.openUrl).toHaveBeenCalledWith('tel:+441164960100');
});

test('starts an e-mail', async () => {
  const { platform } = await renderContacts();

  fireEvent.press(screen.getByRole('button', { name: 'E-mail Potholes' }));

  expect(platform.openUrl).toHaveBeenCalledWith('mailto:roads@council.example');
});

test('offers no call for a contact without a number', async () => {
  await renderContacts();

  expect(screen.queryByRole('button', { name: 'Call Potholes' })).toBeNull();
});
