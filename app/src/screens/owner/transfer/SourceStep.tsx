import type { Problem, RosterSheet } from '@takhti/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Field, Hero, Input, Notice, Screen, Text } from '../../../components';
import { useServices } from '../../../hooks';
import { useProblemText } from '../../../locales';
import type { PickedFile } from '../../../services/types';
import { readRoster } from '../../../spreadsheets/readRoster';

export interface Source {
  name: string;
  sheets: RosterSheet[];
}

export function SourceStep({ onRead }: { onRead: (source: Source) => void }) {
  const { t } = useTranslation('transfer');
  const { documents } = useServices();
  const problemText = useProblemText();
  const [pasted, setPasted] = useState('');
  const [reading, setReading] = useState(false);
  const [refusal, setRefusal] = useState<{ file?: string; problem: Problem }>();

  async function read(source: PickedFile | string | null) {
    if (source === null) return;
    const file = typeof source === 'string' ? undefined : source.name;
    setReading(true);
    const sheets = await readRoster(source);
    setReading(false);
    if ('code' in sheets) setRefusal({ file, problem: sheets });
    else onRead({ name: file ?? t('source.pastedRows'), sheets });
  }

  // Phones disagree on a CSV's type, so any file may be picked, and a wrong one is told why.
  const pick = async () => read(await documents.pickFile(['*/*']));

  return (
    <Screen title={t('title')} width="form">
      <Hero>
        <Text variant="title" color="onSolid">
          {t('source.title')}
        </Text>
        <Text color="onSolidSoft">{t('source.message')}</Text>
      </Hero>
      <Card>
        <Button label={t('source.chooseFile')} icon="document-attach-outline" busy={reading} onPress={pick} />
        <Text variant="caption" align="center">
          {t('source.limits')}
        </Text>
        {!!refusal?.file && (
          <Notice tone="danger" title={refusal.file} message={problemText(refusal.problem)} />
        )}
      </Card>
      <Card>
        <Field
          label={t('source.paste')}
          error={refusal && !refusal.file ? problemText(refusal.problem) : undefined}
        >
          <Input
            multiline
            numberOfLines={5}
            autoCorrect={false}
            aria-label={t('source.paste')}
            placeholder={t('source.pasteHint')}
            value={pasted}
            onChangeText={setPasted}
          />
        </Field>
        <Button variant="secondary" label={t('source.readPasted')} onPress={() => read(pasted)} />
      </Card>
      <Notice tone="success" icon="lock-closed" message={t('source.privacy')} />
    </Screen>
  );
}
