import { sortBy, sumBy } from 'es-toolkit';

// The fee rules as a clerk would keep them: whole paise, one list, and nothing of the product's code.

interface Line {
  id: string;
  student: string;
  month: string;
  amount: number;
  paid: number;
  /** The day of the month from which it is billed. */
  fromDate: number;
  written: number;
  credit: number;
  /** The old batch's line, when all of its month was credited to this one. */
  parent?: Line;
}

interface Seat {
  student: string;
  batch: string;
  fee: number;
  start: string;
  lines: Line[];
}

interface Receipt {
  id: string;
  student: string;
  month: string;
  amount: number;
  shares: [Line, number][];
}

const daysIn = (month: string) => new Date(Date.UTC(+month.slice(0, 4), +month.slice(5), 0)).getUTCDate();
export const monthPlus = (month: string, months: number) =>
  new Date(Date.UTC(+month.slice(0, 4), +month.slice(5) - 1 + months)).toISOString().slice(0, 7);
const part = (paise: number, days: number, of: number) =>
  days === of ? paise : Math.floor((2 * paise * days + 100 * of) / (200 * of)) * 100;
const worth = ({ amount, credit, parent }: Line): number =>
  amount + (parent ? Math.min(credit, worth(parent)) : credit);

export class PaperLedger {
  lines: Line[] = [];
  seats: Seat[] = [];
  receipts: Receipt[] = [];
  /** Counts up with each step, and orders lines of one due date. */
  clock = 0;

  constructor(
    public today: string,
    private readonly nameLine: (student: string, batch: string, month: string) => string,
  ) {}

  get month() {
    return this.today.slice(0, 7);
  }

  open(student: string) {
    const unpaid = this.lines.filter((line) => line.student === student && line.paid < line.amount);
    return sortBy(unpaid, ['month', 'written', 'id']);
  }

  balance(student: string) {
    return sumBy(this.open(student), (line) => line.amount - line.paid);
  }

  figures(month: string) {
    const own = this.lines.filter((line) => line.month === month);
    const [expected, collected] = [sumBy(own, (line) => line.amount), sumBy(own, (line) => line.paid)];
    return {
      expected,
      collected,
      pending: expected - collected,
      received: sumBy(this.receipts, (receipt) => (receipt.month === month ? receipt.amount : 0)),
      older: sumBy(this.lines, (line) => (line.month < month ? line.amount - line.paid : 0)),
    };
  }

  bill(seat: Seat, through = this.month) {
    const { student, batch, fee, start, lines } = seat;
    for (let month; (month = monthPlus(start.slice(0, 7), lines.length)) <= through;) {
      const fromDate = lines.length ? 1 : +start.slice(8);
      const amount = part(fee, daysIn(month) - fromDate + 1, daysIn(month));
      const id = this.nameLine(student, batch, month);
      const line = { id, student, month, amount, fromDate, paid: 0, credit: 0, written: this.clock };
      lines.push(line);
      this.lines.push(line);
    }
  }

  enrol(student: string, batch: string, fee: number, start: string) {
    const seat: Seat = { student, batch, fee, start, lines: [] };
    this.seats.push(seat);
    this.bill(seat);
    return seat;
  }

  pay(id: string, student: string, amount: number) {
    if (amount > this.balance(student) || amount > 100_000_00) return false;
    let left = amount;
    const shares = this.open(student).map((line): [Line, number] => {
      const share = Math.min(left, line.amount - line.paid);
      line.paid += share;
      left -= share;
      return [line, share];
    });
    this.receipts.push({ id, student, month: this.month, amount, shares });
    return true;
  }

  void(receipt: Receipt) {
    for (const [line, share] of receipt.shares) line.paid -= share;
    this.receipts = this.receipts.filter((other) => other !== receipt);
  }

  concede(line: Line, amount: number) {
    if (amount > line.amount - line.paid) return false;
    line.amount -= amount;
    return true;
  }

  leave(seat: Seat) {
    this.seats = this.seats.filter((other) => other !== seat);
    for (const later of seat.lines.filter(({ month }) => month > this.month))
      for (let line: Line | undefined = later; line; line = line.parent) line.amount = line.paid;
  }

  move(old: Seat, batch: string, fee: number) {
    this.seats = this.seats.filter((other) => other !== old);
    const seat = this.enrol(old.student, batch, fee, this.today);
    this.bill(seat, old.lines.at(-1)!.month);
    for (const line of seat.lines) {
      const before = old.lines.find(({ month }) => month === line.month)!;
      const [unused, billed] = [line, before].map(({ fromDate }) => daysIn(line.month) - fromDate + 1);
      line.credit = Math.min(line.amount, part(worth(before), unused, billed));
      line.amount -= line.credit;
      if (unused === billed) line.parent = before;
    }
  }
}
