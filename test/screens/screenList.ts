import { monthOf, type Book } from '@takhti/domain';
import { sortBy } from 'es-toolkit';

/** Each screen's address under /app/, by who may open it. A route that is missing here fails a test. */
const ADDRESSES = {
  signedOut: { SignIn: 'sign-in' },
  noInstitute: { CreateInstitute: 'create-institute' },
  teaching: {
    Home: 'home',
    Batches: 'batches',
    Students: 'students',
    Messages: 'messages',
    Today: 'today',
    NeedsAttention: 'needs-attention',
    BatchRoster: 'batches/{batch}',
    BatchSchedule: 'batches/{batch}/schedule',
    BatchHolidays: 'batches/{batch}/holidays',
    BatchWork: 'batches/{batch}/work',
    AttendanceSheet: 'attendance/{batch}/{today}',
    StudentDetail: 'students/{student}',
    Tests: 'tests',
    TestForm: 'test-form',
    Marks: 'tests/{test}',
    SendMessages: 'messages/send',
    Compose: 'compose',
    MessageStudent: 'students/{student}/message',
    Reports: 'reports',
    StudentReport: 'reports?studentId={student}',
    BatchReport: 'reports?batchId={batch}',
    Analytics: 'analytics',
    NeedsACall: 'needs-a-call',
    Settings: 'settings',
    Privacy: 'settings/privacy',
  },
  owner: {
    Fees: 'fees',
    FeeRows: 'fees/{month}/collected',
    PaymentForm: 'students/{student}/pay',
    Receipt: 'students/{payer}/receipts/{payment}',
    Receipts: 'receipts',
    Ledger: 'students/{student}/ledger',
    FeePlans: 'fee-plans',
    StudentFeePlans: 'fee-plans?studentId={student}',
    MoveBatch: 'enrolments/{enrolment}/move',
    ForgottenSheets: 'forgotten-sheets',
    BatchForm: 'batch-form?batchId={batch}',
    StudentForm: 'student-form',
    Enrol: 'enrol?batchId={batch}',
    PromoteBatch: 'promote/{batch}',
    Remind: 'messages/remind',
    MessageSettings: 'settings/messages',
    TemplateEditor: 'settings/messages/reminder',
    InstituteForm: 'settings/institute',
    Tutors: 'settings/tutors',
    DeleteInstitute: 'settings/delete-institute',
    Import: 'import',
    Export: 'export',
  },
};

export const SCREENS = {
  signedOut: ADDRESSES.signedOut,
  noInstitute: ADDRESSES.noInstitute,
  tutor: ADDRESSES.teaching,
  owner: { ...ADDRESSES.teaching, ...ADDRESSES.owner },
};

export type Viewer = keyof typeof SCREENS;
export const VIEWERS = Object.keys(SCREENS) as Viewer[];

/** Fills an address in from a book in which the batch meets today, and has a test and a debtor. */
export function addressesIn(book: Book, today: string, batchName = 'Physics XI') {
  const batch = [...book.batches.values()].find(({ name }) => name === batchName).id;
  const owing = new Set(
    [...book.dues.values()].filter((due) => due.status === 'pending').map((due) => due.studentId),
  );
  const [enrolment] = sortBy(
    [...book.enrolments.values()].filter(
      ({ batchId, studentId, endDate }) => batchId === batch && !endDate && owing.has(studentId),
    ),
    [({ studentId }) => book.students.get(studentId).name],
  );
  const payment = [...book.payments.values()].find(
    ({ voided, broughtForward }) => !voided && !broughtForward,
  );
  const values = {
    batch,
    today,
    month: monthOf(today),
    student: enrolment.studentId,
    enrolment: enrolment.id,
    payer: payment.studentId,
    payment: payment.id,
    test: [...book.tests.values()].find(({ batchId }) => batchId === batch).id,
  };
  return (address: string) => address.replace(/{(\w+)}/g, (_, name) => values[name]);
}
