import { ledgerOf, NO_MONEY, outstandingOf } from '@takhti/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Remote, Screen, SectionHeading } from '../../../components';
import { AccountSummary } from '../../../components/fees/AccountSummary';
import { LedgerRow } from '../../../components/fees/LedgerRow';
import { NoLedger } from '../../../components/fees/NoLedger';
import { OpenDues } from '../../../components/fees/OpenDues';
import { StudentGate } from '../../../components/fees/StudentGate';
import { SummarisedList } from '../../../components/fees/SummarisedList';
import { useRemind } from '../../../components/messages/useRemind';
import { useHistory } from '../../../hooks';
import { useParams, useStack } from '../../../navigation';

export function LedgerScreen() {
  const { t } = useTranslation('fees');
  const stack = useStack();
  const remind = useRemind();
  const { studentId } = useParams<'Ledger'>();
  const history = useHistory({ of: 'student', studentId });
  const { book, data: wholeBook } = history;
  const entries = useMemo(
    () => (wholeBook ? ledgerOf(wholeBook, studentId).reverse() : []),
    [wholeBook, studentId],
  );
  const owes = outstandingOf(book, studentId) !== NO_MONEY;

  return (
    <StudentGate title={t('ledger.title')} studentId={studentId} history={history}>
      {({ name, archived }) => (
        <Screen
          title={t('ledger.title')}
          subtitle={archived ? `${name} · ${t('left')}` : name}
          width="wide"
          scroll={false}
          actions={
            !archived && (
              <>
                {owes && (
                  <IconButton
                    icon="notifications-outline"
                    label={t('remindNow')}
                    onPress={() => remind(studentId)}
                  />
                )}
                <IconButton
                  icon="pricetags-outline"
                  label={t('plans.title')}
                  onPress={() => stack.navigate('FeePlans', { studentId })}
                />
              </>
            )
          }
          footer={
            (owes || !archived) && (
              <Button
                variant="success"
                icon="cash-outline"
                label={t('payment.title')}
                onPress={() => stack.navigate('PaymentForm', { studentId })}
              />
            )
          }
        >
          <SummarisedList
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <LedgerRow entry={item} book={book} />}
            header={<SectionHeading title={t('ledger.history')} />}
            summary={
              <>
                <AccountSummary studentId={studentId} book={book} whole={!!wholeBook} />
                <OpenDues studentId={studentId} book={book} />
              </>
            }
            empty={
              <Remote compact state={history} offlineMessage={t('ledger.offline')}>
                {() => <NoLedger />}
              </Remote>
            }
          />
        </Screen>
      )}
    </StudentGate>
  );
}
