import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { commonStrings } from '@/i18n/common';
import { TextLink } from '@/ui/components/TextLink';

interface SeeAllLinkProps {
  sectionTitle: string;
  href: Href;
}

export function SeeAllLink({ sectionTitle, href }: SeeAllLinkProps): ReactElement {
  return (
    <TextLink
      label={commonStrings.seeAll}
      accessibilityLabel={commonStrings.seeAllOf(sectionTitle)}
      onPress={() => router.navigate(href)}
    />
  );
}
