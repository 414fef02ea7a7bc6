export { contactsResource } from './contacts-resource';
export { ContactsScreen } from './ContactsScreen';
