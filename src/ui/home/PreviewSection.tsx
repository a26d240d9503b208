import type { Href } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/ui/components/Card';
import { FadeInView } from '@/ui/components/FadeInView';
import { Section } from '@/ui/components/Section';
import { SeeAllLink } from '@/ui/shell/SeeAllLink';

export const PREVIEW_ROW_COUNT = 5;

interface PreviewSectionProps<T> {
  title: string;
  seeAllHref: Href;
  records: readonly T[];
  renderRow: (record: T) => ReactElement;
}

/** The first rows of a list with a link to all of them. Renders nothing for an empty list. */
export function PreviewSection<T extends { id: string }>({
  title,
  seeAllHref,
  records,
  renderRow,
}: PreviewSectionProps<T>): ReactElement | null {
  if (records.length === 0) return null;
  return (
    <Section title={title} trailing={<SeeAllLink sectionTitle={title} href={seeAllHref} />}>
      <ListCard>
        {records.slice(0, PREVIEW_ROW_COUNT).map((record) => (
          <FadeInView key={record.id}>{renderRow(record)}</FadeInView>
        ))}
      </ListCard>
    </Section>
  );
}
