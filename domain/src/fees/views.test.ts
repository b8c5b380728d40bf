import { expect, it } from 'vitest';
import {
  accountTotals,
  amountInWords,
  debtorsOf,
  deriveId,
  duesBehind,
  feeEffectOf,
  findRepeatedPayment,
  ledgerOf,
  monthFigures,
  planCommand,
  receiptLines,
  receiptsBetween,
  openDuesOf,
  usualAmountOf,
  registerTotals,
  searchReceipts,
  select,
  SHARE_IN,
  sumMoney,
  upiLink,
  workingSet,
} from '..';
import { FeeDesk } from '../testing/feeDesk';

/** By 5 June Ishaan has paid April and a quarter of May, and Anya nothing. */
function thirdMonth() {
  const desk = new FeeDesk();
  desk.pay(2000);
  desk.open('2026-05-01');
  desk.pay(500);
  desk.student('2026-05-01', [desk.maths], { name: 'Anya Rao' });
  desk.open('2026-06-05');
  desk.student('2026-06-01', [desk.physics], { name: 'Aarav Shah' });
  return desk;
}

it.each(['2026-04', '2026-05', '2026-06'])(
  "gives %s's figures from the working set, and rows that add up to them",
  (month) => {
    const { book } = thirdMonth();
    const figures = monthFigures(select(book, workingSet('2026-06-05')), month);
    for (const figure of ['expected', 'collected', 'pending', 'older'])
      expect(sumMoney(duesBehind(book, month, figure).map(SHARE_IN[figure]))).toBe(figures[figure]);
    expect(registerTotals(receiptsBetween(book, `${month}-01`, `${month}-31`)).total).toBe(figures.received);
  },
);

it('lists those who have owed longest first, with dues up to the month', () => {
  const { book } = thirdMonth();
  const list = (month) => debtorsOf(book, month).map(({ student, dues }) => [student.name, dues.length]);
  expect(list('2026-04')).toEqual([]);
  expect(list('2026-06')).toEqual([
    ['Anya Rao', 2],
    ['Ishaan Verma', 2],
    ['Aarav Shah', 1],
  ]);
});

it('keeps a running balance through a concession, a payment and its void', () => {
  const desk = new FeeDesk();
  desk.do('due.concede', {
    studentId: desk.studentId,
    dueId: desk.dues[0].id,
    amount: 200,
    reason: 'Sibling',
  });
  const paymentId = desk.pay(1800);
  desk.open('2026-05-01');
  desk.void(paymentId);
  expect(ledgerOf(desk.book, desk.studentId)).toMatchObject([
    { kind: 'billed', amount: '2000.00', balance: '2000.00' },
    { kind: 'concession', amount: '200.00', balance: '1800.00', reason: 'Sibling', by: desk.owner.memberId },
    { kind: 'payment', amount: '1800.00', balance: '0.00' },
    { kind: 'billed', amount: '2000.00', balance: '2000.00' },
    { kind: 'void', amount: '1800.00', balance: '3800.00', reason: 'Cheque bounced' },
  ]);
  expect(accountTotals(desk.book, desk.studentId)).toEqual({ billed: '3800.00', paid: '0.00' });
});

it('totals the register by mode and collector, without voids', () => {
  const desk = new FeeDesk();
  const partner = { memberId: deriveId('partner'), role: 'owner' };
  desk.pay(300);
  desk.void(desk.pay(900));
  const byUpi = {
    studentId: desk.studentId,
    amount: 450.5,
    date: '2026-04-01',
    mode: 'upi',
    reference: 'UTR991',
  };
  desk.do('payment.record', byUpi, { actor: partner });
  const receipts = receiptsBetween(desk.book, '2026-04-01', '2026-04-01');
  expect(registerTotals(receipts)).toEqual({
    total: '750.50',
    count: 2,
    voids: 1,
    byMode: new Map([
      ['cash', '300.00'],
      ['upi', '450.50'],
    ]),
    byCollector: new Map([
      [desk.owner.memberId, '300.00'],
      [partner.memberId, '450.50'],
    ]),
  });
  expect(searchReceipts(desk.book, receipts, ' utr99')).toMatchObject([{ mode: 'upi' }]);
});

it('warns of the same student, amount and date, unless that payment is void', () => {
  const desk = new FeeDesk();
  const paymentId = desk.pay(500);
  const again = { studentId: desk.studentId, amount: '500.00', date: '2026-04-01' };
  expect(findRepeatedPayment(desk.book, again).id).toBe(paymentId);
  expect(findRepeatedPayment(desk.book, { ...again, amount: '501.00' })).toBeUndefined();
  desk.void(paymentId);
  expect(findRepeatedPayment(desk.book, again)).toBeUndefined();
});

it('puts a run of cleared months on one line of a receipt, and a part-paid month on its own', () => {
  const desk = new FeeDesk();
  desk.goTo('2026-04-02');
  desk.join(desk.maths, '2026-04-01');
  desk.billAhead('2026-06');
  desk.do('dues.billAhead', { batchId: desk.maths, through: '2026-07' });
  const paymentId = desk.pay(3 * 4400 + 100);
  expect(receiptLines(desk.book.payments.get(paymentId).allocations)).toMatchObject([
    { label: 'Physics XI', month: '2026-04', through: '2026-06', amount: '6000.00' },
    { label: 'Maths XI', month: '2026-04', through: '2026-06', amount: '7200.00' },
    { label: 'Maths XI', month: '2026-07', amount: '100.00', remaining: '2300.00' },
  ]);
});

it('offers what is owed up to this month and, with that paid, the next month', () => {
  const desk = new FeeDesk('2026-04-01', '2026-03-01');
  const offered = () => usualAmountOf(openDuesOf(desk.book, desk.studentId), '2026-04');
  desk.billAhead('2026-08');
  expect(offered()).toBe('4000.00');
  desk.pay(4500);
  expect(offered()).toBe('1500.00');
});

it('previews what a bulk change does to what is owed', () => {
  const desk = thirdMonth();
  const command = {
    id: deriveId('skip'),
    type: 'month.skip',
    at: desk.now,
    payload: { month: '2026-05', reason: 'Floods' },
  };
  const { changes } = planCommand(command, desk.owner, desk.now).run(desk.book);
  expect(feeEffectOf(changes)).toMatchObject({ students: 2, total: '-3900.00' });
});

it.each([
  ['1.00', 'One Rupee Only', 'एक रुपया मात्र'],
  ['0.50', 'Fifty Paise Only', 'पचास पैसे मात्र'],
  ['613.05', 'Six Hundred Thirteen Rupees and Five Paise Only', 'छह सौ तेरह रुपये और पाँच पैसे मात्र'],
  ['2099.00', 'Two Thousand Ninety Nine Rupees Only', 'दो हज़ार निन्यानवे रुपये मात्र'],
  ['100000.00', 'One Lakh Rupees Only', 'एक लाख रुपये मात्र'],
  [
    '12345670.00',
    'One Crore Twenty Three Lakh Forty Five Thousand Six Hundred Seventy Rupees Only',
    'एक करोड़ तेईस लाख पैंतालीस हज़ार छह सौ सत्तर रुपये मात्र',
  ],
])('writes %s in words', (amount, english, hindi) => {
  expect([amountInWords(amount, 'en'), amountInWords(amount, 'hi')]).toEqual([english, hindi]);
});

it("keeps a name from changing a UPI link's amount", () => {
  expect(upiLink({ upiId: 'asha@okhdfc', payee: 'A&am=1 Classes', amount: '500.00', note: 'Fee Tara' })).toBe(
    'upi://pay?pa=asha@okhdfc&pn=A%26am%3D1%20Classes&am=500.00&cu=INR&tn=Fee%20Tara',
  );
});
