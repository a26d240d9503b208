import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { privacyStrings } from '@/i18n/privacy';
import { ListCard } from '@/ui/components/Card';
import { IconTile } from '@/ui/components/IconTile';
import { ListItem } from '@/ui/components/ListItem';
import { ThemedText } from '@/ui/components/ThemedText';
import { ScrollScreen } from '@/ui/shell/ScrollScreen';

const TOPICS = [
  { icon: Smartphone, ...privacyStrings.storage },
  { icon: CloudOff, ...privacyStrings.backups },
  { icon: Camera, ...privacyStrings.photos },
  { icon: Share, ...privacyStrings.exports },
  { icon: Wallet, ...privacyStrings.purchase },
];

export function PrivacyNoticeScreen(): ReactElement {
  return (
    <ScrollScreen>
      <IconTile icon={ShieldCheck} />
      <ThemedText variant="detailTitle" role="heading">
        {privacyStrings.title}
      </ThemedText>
      <ListCard>
        {TOPICS.map(({ icon, title, body }) => (
          <ListItem
            key={title}
            leading={<IconTile icon={icon} tone="success" size={40} />}
            title={title}
            subtitle={body}
          />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
