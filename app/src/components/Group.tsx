import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import type { Tone } from '../theme';
import { Card } from './Card';
import { Divider, Stack } from './Layout';
import { SectionHeading } from './SectionHeading';

/** Rows (SettingsRow, SwitchRow, CheckRow, a plain ListRow) in one card, with rules between them. */
export function Group({ title, tone, children }: { title?: string; tone?: Tone; children: ReactNode }) {
  return (
    <Stack>
      {!!title && <SectionHeading title={title} tone={tone} />}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider inset={14} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}
