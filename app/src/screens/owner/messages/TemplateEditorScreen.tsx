import {
  DEFAULT_TEMPLATES,
  fillTemplate,
  PLACEHOLDERS,
  saveTemplate,
  TEMPLATE_IDS,
  templateProblem,
  templateText,
  type Placeholder,
} from '@takhti/domain';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  Notice,
  Screen,
  SectionHeading,
  Stack,
  Text,
  TextField,
  useToast,
} from '../../../components';
import { Bubble } from '../../../components/messages/Bubble';
import { useBook, useCommandForm, useInstitute, useOnline, useSave, useToday } from '../../../hooks';
import { useProblemText } from '../../../locales';
import { useParams, useStack } from '../../../navigation';
import { exampleValues } from './exampleValues';

export function TemplateEditorScreen() {
  const { t } = useTranslation(['messages', 'common']);
  const params = useParams<'TemplateEditor'>();
  const book = useBook();
  const institute = useInstitute();
  const online = useOnline();
  const problemText = useProblemText();
  const save = useSave();
  const stack = useStack();
  const toast = useToast();
  const today = useToday();
  const selection = useRef<{ start: number; end: number }>(null);

  const id = TEMPLATE_IDS.find((known) => known === params.id) ?? TEMPLATE_IDS[0];
  const standard = DEFAULT_TEMPLATES[institute.language][id];
  const form = useCommandForm({
    schema: saveTemplate.payload,
    defaultValues: { id, text: templateText(book, id) },
    save: (values) => save('template.save', values),
    onSaved() {
      toast.success(t('template.saved'));
      stack.goBack();
    },
  });
  const text = useWatch({ control: form.control, name: 'text' }) ?? '';
  const problem = templateProblem(id, text);
  const write = (value: string) => form.setValue('text', value, { shouldDirty: true, shouldValidate: true });

  function insert(name: Placeholder) {
    const { start, end } = selection.current ?? { start: text.length, end: text.length };
    const head = `${text.slice(0, start)}{${name}}`;
    selection.current = { start: head.length, end: head.length };
    write(head + text.slice(end));
  }

  return (
    <Screen
      title={t(`wording.${id}`)}
      subtitle={t(`template.when.${id}`)}
      width="form"
      footer={<Button label={t('template.save')} busy={form.busy} onPress={form.submit} />}
    >
      {!online && <Notice tone="warning" icon="cloud-offline" message={t('settings.offline')} />}
      <Card>
        <TextField
          control={form.control}
          name="text"
          label={t('template.text')}
          multiline
          style={styles.editor}
          onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        />
        <ChipRow label={t('template.insert')} wrap>
          {PLACEHOLDERS[id].map((name) => (
            <Chip key={name} label={`{${name}}`} onPress={() => insert(name)} />
          ))}
        </ChipRow>
        <Text variant="caption">{t('template.hint')}</Text>
      </Card>
      <Stack gap="sm">
        <SectionHeading title={t('template.preview')} tone="success" />
        {problem ? (
          <Notice
            tone="warning"
            message={form.formState.errors.text ? t('template.fixFirst') : problemText(problem)}
          />
        ) : (
          <Bubble text={fillTemplate(text, exampleValues(id, institute, today)) || '…'} />
        )}
      </Stack>
      {text !== standard && (
        <Button
          label={t('template.reset')}
          icon="refresh"
          variant="ghost"
          small
          onPress={() => write(standard)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ editor: { minHeight: 160 } });
