import {
  audienceOf,
  byName,
  dayField,
  POST_TYPES,
  postForm,
  writeForGroup,
  type Batch,
  type Post,
} from '@takhti/domain';
import { pick } from 'es-toolkit';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceField,
  Columns,
  DateField,
  EmptyState,
  MultiChoiceField,
  Notice,
  Screen,
  SectionHeading,
  Stack,
  Text,
  TextField,
  useToast,
} from '../../../components';
import { Bubble } from '../../../components/messages/Bubble';
import { WORDING_LOOKS } from '../../../components/messages/looks';
import { ReachPills } from '../../../components/messages/ReachPills';
import { useActor, useBook, useCommandForm, useNow, useSave, useToday } from '../../../hooks';
import { useParams, useStack } from '../../../navigation';

function PostForm({ batches, editing }: { batches: Batch[]; editing?: Post }) {
  const { t } = useTranslation(['messages', 'common']);
  const params = useParams<'Compose'>();
  const book = useBook();
  const now = useNow();
  const save = useSave();
  const stack = useStack();
  const toast = useToast();
  const today = useToday();

  const offered = params.batchIds?.split(',') ?? [];
  const form = useCommandForm({
    schema: postForm,
    defaultValues: editing
      ? pick(editing, ['type', 'batchIds', 'title', 'body', 'dueDate'])
      : {
          type: params.type === 'homework' ? 'homework' : 'notice',
          batchIds: batches.map(({ id }) => id).filter((id) => batches.length === 1 || offered.includes(id)),
          title: params.title ?? '',
          body: params.body ?? '',
          dueDate: null,
        },
    save: ({ type, batchIds, ...content }) =>
      editing
        ? save('post.update', { postId: editing.id, ...content })
        : save('post.create', { type, batchIds, ...content }),
    onSaved({ id }, saved) {
      if (!editing && audienceOf(book, saved.batchIds, today).students)
        return stack.replace('SendMessages', { sourceId: id });
      toast.success(t('common:saved'));
      stack.goBack();
    },
  });
  const { control } = form;
  const [type, batchIds, title, body, dueDate] = useWatch({
    control,
    name: ['type', 'batchIds', 'title', 'body', 'dueDate'],
  });
  // The form hands out a new array at each keystroke.
  const chosen = batchIds.join();
  const audience = useMemo(() => audienceOf(book, chosen.split(','), today), [book, chosen, today]);

  const [firstBatchId] = batchIds;
  const typed = {
    title: title.trim() || '…',
    body: body.trim(),
    dueDate: dayField.safeParse(dueDate).data ?? null,
  };
  const sample =
    firstBatchId &&
    writeForGroup(book, { ...typed, type, createdAt: editing?.createdAt ?? now }, firstBatchId);
  const action = audience.students ? t('compose.postTo', { count: audience.students }) : t('compose.post');

  return (
    <Screen
      title={t(`compose.${editing ? 'edit' : 'new'}.${type}`)}
      footer={
        <Button
          label={editing ? t('common:save') : action}
          icon={editing ? undefined : 'paper-plane'}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Columns weights={[3, 2]}>
        <Stack gap="lg">
          {editing ? (
            <Notice message={t('compose.editHint')} />
          ) : (
            <Card>
              <ChoiceField
                control={control}
                name="type"
                label={t('compose.type')}
                look="segments"
                options={POST_TYPES.map((value) => ({
                  value,
                  label: t(`wording.${value}`),
                  icon: WORDING_LOOKS[value].icon,
                }))}
              />
              <MultiChoiceField
                control={control}
                name="batchIds"
                label={t('compose.batches')}
                options={batches.map(({ id, name }) => ({ value: id, label: name }))}
              />
              {batches.length > 2 && batchIds.length < batches.length && (
                <Button
                  label={t('compose.allBatches')}
                  variant="ghost"
                  small
                  onPress={() =>
                    form.setValue(
                      'batchIds',
                      batches.map(({ id }) => id),
                      { shouldDirty: true, shouldValidate: true },
                    )
                  }
                />
              )}
            </Card>
          )}
          <Card>
            <TextField
              control={control}
              name="title"
              label={t('compose.title')}
              placeholder={t('compose.forExample', { text: t(`compose.titleExample.${type}`) })}
            />
            <TextField
              control={control}
              name="body"
              label={t('compose.body')}
              placeholder={t('compose.forExample', { text: t(`compose.bodyExample.${type}`) })}
              multiline
            />
            <DateField
              control={control}
              name="dueDate"
              label={t(`compose.date.${type}`)}
              min={today}
              optional
            />
          </Card>
        </Stack>
        <Stack gap="sm">
          <SectionHeading title={t('sample')} tone="success" />
          {sample ? <Bubble text={sample} /> : <Text variant="caption">{t('compose.chooseFirst')}</Text>}
          {!editing && <ReachPills reach={audience} />}
          {!editing && !!sample && (
            <Text variant="caption">{t(audience.students ? 'compose.nextStep' : 'compose.nobody')}</Text>
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}

export function ComposeScreen() {
  const { t } = useTranslation('messages');
  const { postId } = useParams<'Compose'>();
  const { role } = useActor();
  const book = useBook();
  const stack = useStack();
  const batches = useMemo(
    () => [...book.batches.values()].filter(({ archived }) => !archived).sort(byName),
    [book.batches],
  );
  const editing = book.posts.get(postId ?? '');

  if (postId ? editing : batches.length) return <PostForm key={postId} batches={batches} editing={editing} />;
  return (
    <Screen title={t('compose.open')}>
      {postId ? (
        <EmptyState icon="trash-outline" tone="neutral" title={t('compose.gone')} />
      ) : (
        <EmptyState
          icon="albums-outline"
          title={t('compose.noBatches')}
          message={t(`compose.noBatchesHint.${role}`)}
          action={
            role === 'owner'
              ? { label: t('compose.addBatch'), onPress: () => stack.replace('BatchForm') }
              : undefined
          }
        />
      )}
    </Screen>
  );
}
