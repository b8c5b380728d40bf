import { COLUMN_ROLES, columnsOf, isImportable, withRole, type RosterSheet } from '@takhti/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chips,
  Field,
  Input,
  List,
  ListRow,
  Notice,
  Select,
  SwitchRow,
  Text,
} from '../../../components';
import { StepScreen, type StepProps } from './StepScreen';

export function ColumnsStep({ preview: { sheets, setSheet }, onNext, ...frame }: StepProps) {
  const { t } = useTranslation('transfer');
  const [tab, setTab] = useState(
    Math.max(
      0,
      sheets.findIndex(({ included }) => included),
    ),
  );
  const [refused, setRefused] = useState(false);
  const sheet = sheets[tab];
  const columns = useMemo(() => (sheet?.included ? columnsOf(sheet) : []), [sheet]);
  if (!sheet) return null;

  const change = (fields: Partial<RosterSheet>) => setSheet(tab, { ...sheet, ...fields });
  const roles = [
    { value: null, label: t('columns.leaveOut') },
    ...COLUMN_ROLES.map((role) => ({ value: role, label: t(`role.${role}`) })),
  ];
  const faulty = sheets.findIndex((it) => it.included && !isImportable(it));
  const ready = faulty < 0 && sheets.some(({ included }) => included);

  function next() {
    if (ready) return onNext();
    setRefused(true);
    if (faulty >= 0) setTab(faulty);
  }

  const header = (
    <>
      <Text>{t('columns.message')}</Text>
      {sheets.length > 1 && (
        <>
          <Chips
            label={t('columns.tabs')}
            value={tab}
            onChange={setTab}
            options={sheets.map(({ name, included }, value) => ({
              value,
              label: name,
              icon: included ? 'grid-outline' : 'eye-off-outline',
            }))}
          />
          <Card flush>
            <SwitchRow
              label={t('columns.includeTab')}
              value={sheet.included}
              onChange={(included) => change({ included })}
            />
          </Card>
        </>
      )}
      {sheet.included && !sheet.roles.includes('batch') && (
        <Card>
          <Field label={t('columns.batch')} hint={t('columns.batchHint')} optional>
            <Input
              aria-label={t('columns.batch')}
              value={sheet.batch}
              onChangeText={(batch) => change({ batch })}
            />
          </Field>
        </Card>
      )}
    </>
  );

  return (
    <StepScreen
      {...frame}
      step="columns"
      scroll={false}
      next={{ label: t('columns.next'), onPress: next }}
      status={refused && !ready && <Notice tone="danger" message={t('columns.needed')} />}
    >
      <List
        data={columns}
        header={header}
        keyExtractor={({ column }) => String(column)}
        renderItem={({ item: { column, heading, example, role, unreadMoney } }) => {
          const title = heading || t('columns.unnamed', { number: column + 1 });
          return (
            <ListRow
              title={title}
              subtitle={example || t('columns.empty')}
              stripe={role ? 'success' : unreadMoney ? 'warning' : 'neutral'}
              actions={
                <Select
                  chip
                  label={title}
                  options={roles}
                  value={role}
                  onChange={(chosen) => change(withRole(sheet, column, chosen))}
                />
              }
              footer={unreadMoney && <Notice tone="warning" message={t('columns.unreadMoney')} />}
            />
          );
        }}
      />
    </StepScreen>
  );
}
