import { View } from 'react-native';

import { usePlatform } from '@/shared/platform/PlatformProvider';
import { joinSpokenParts } from '@/shared/text/join-parts';
import { IconButton, showToast, Text } from '@/shared/ui';

import type { Contact } from './contacts-resource';

/** Drops formatting, including the "(0)" that follows a country code in print but must not be dialled. */
function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`;
}

export function ContactRow({ contact: { name, phone, email, hours } }: { contact: Contact }) {
  const { openUrl } = usePlatform();
  const openOrExplain = (url: string, failureMessage: string) => openUrl(url).catch(() => showToast(failureMessage));

  return (
    <View className="py-3">
      <View className="flex-row items-center gap-2">
        <View accessible role="group" aria-label={joinSpokenParts(name, hours)} className="flex-1">
          <Text variant="strong">{name}</Text>
          {hours ? <Text variant="supporting">{hours}</Text> : null}
        </View>
        {email ? (
          <IconButton
            icon="mail-outline"
            label={`E-mail ${name}`}
            variant="filled"
            onPress={() => openOrExplain(`mailto:${email}`, `No e-mail app is set up. Write to ${email}.`)}
          />
        ) : null}
        {phone ? (
          <IconButton
            icon="call-outline"
            label={`Call ${name}`}
            variant="filled"
            onPress={() => openOrExplain(buildPhoneUrl(phone), `The call didn't start. The number is ${phone}.`)}
          />
        ) : null}
      </View>
      <View className="flex-row flex-wrap gap-x-3 pt-1">
        {[phone, email].filter(Boolean).map((detail) => (
          <Text key={detail} variant="supporting" color="foreground" className="max-w-full" selectable>
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}
