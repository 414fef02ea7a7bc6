import { useCachedResource } from '@/shared/api/useCachedResource';
import { useRegion } from '@/shared/platform/PlatformProvider';
import {
  Card,
  DividedList,
  QueryView,
  Screen,
  ScreenHeader,
  Section,
  StaleBanner,
  StateCard,
  useUpdatedStamp,
} from '@/shared/ui';

import { ContactRow } from './ContactRow';
import { contactsResource, type Contact } from './contacts-resource';

export function ContactsScreen() {
  const { councilName } = useRegion();
  const query = useCachedResource(contactsResource);
  const stamp = useUpdatedStamp(query.updatedAtMs);

  return (
    <Screen header={<ScreenHeader title="Contacts" subtitle={stamp ?? councilName} />}>
      {query.data && <StaleBanner query={query} contentName="contacts" />}
      <QueryView query={query} failed={{ title: "Contacts didn't load" }}>
        {({ contacts }) =>
          contacts.length > 0 ? (
            <ContactGroups contacts={contacts} />
          ) : (
            <StateCard
              icon="call-outline"
              title="No contacts yet"
              message={`${councilName} hasn't listed any here. You can find them on its website.`}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ContactGroups({ contacts }: { contacts: Contact[] }) {
  const groupNames = [...new Set(contacts.map((contact) => contact.group))];
  return groupNames.map((groupName) => (
    <Section key={groupName} title={groupName}>
      <Card padding="rows">
        <DividedList>
          {contacts
            .filter((contact) => contact.group === groupName)
            .map((contact) => (
              <ContactRow key={contact.id} contact={contact} />
            ))}
        </DividedList>
      </Card>
    </Section>
  ));
}
