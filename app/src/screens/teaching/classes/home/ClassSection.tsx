import type { BatchClass } from '@takhti/domain';
import type { ReactNode } from 'react';
import { SectionHeading, Stack } from '../../../../components';
import { ClassCard } from '../../../../components/classes/ClassCard';

export function ClassSection({
  title,
  classes,
  children,
}: {
  title: string;
  classes: BatchClass[];
  children?: ReactNode;
}) {
  return (
    <Stack gap="sm">
      <SectionHeading title={title} />
      {classes.map((item) => (
        <ClassCard key={item.session.id} {...item} />
      ))}
      {children}
    </Stack>
  );
}
