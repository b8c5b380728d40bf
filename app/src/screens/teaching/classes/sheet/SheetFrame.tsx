import type { BatchClass } from '@takhti/domain';
import type { ComponentProps } from 'react';
import { Screen } from '../../../../components';
import { useClassWords } from '../../../../components/classes/useClassWords';
import { useToday } from '../../../../hooks';
import { dotted, useFormat } from '../../../../locales';

type SheetFrameProps = { sheet: BatchClass } & Omit<ComponentProps<typeof Screen>, 'title'>;

export function SheetFrame({ sheet: { batch, session }, ...screen }: SheetFrameProps) {
  const format = useFormat();
  const words = useClassWords();
  const isThisYear = useToday().slice(0, 4) === session.date.slice(0, 4);
  const day = format.day(session.date, isThisYear ? 'weekday' : 'full');
  return <Screen title={batch.name} subtitle={dotted(day, words.hours(session))} {...screen} />;
}
