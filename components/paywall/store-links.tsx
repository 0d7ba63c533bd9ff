import { openURL } from 'expo-linking';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Typography } from '@/components/ui/typography';
import { notify } from '@/store/notice-store';

/** Shows each link that has an address. */
export function StoreLinks({ subscriptionsUrl }: { subscriptionsUrl: string | null }) {
  const links = Object.entries({
    'Manage subscription': subscriptionsUrl,
    'Terms of Use': process.env.EXPO_PUBLIC_TERMS_URL,
    'Privacy Policy': process.env.EXPO_PUBLIC_PRIVACY_URL,
  }).flatMap(([label, url]) => (url ? { label, url } : []));
  if (links.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      {links.map(({ label, url }) => (
        <Pressable
          key={label}
          role="link"
          onPress={() => openURL(url).catch(() => notify(`Could not open ${url}`, 'error'))}
          className="min-h-[44px] shrink justify-center"
        >
          <Typography tone="soft" className="text-center underline">
            {label}
          </Typography>
        </Pressable>
      ))}
    </View>
  );
}
