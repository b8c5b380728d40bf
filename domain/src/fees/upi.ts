import type { Money } from '../core';

// A longer note, above all in Devanagari, makes the code too dense for a cheap camera.
const NOTE_LENGTH = 20;

// Some apps do not decode %40 in an address, and an @ is legal in a query.
const encode = (text: string) => encodeURIComponent(text).replaceAll('%40', '@');

/** What the QR at the desk holds. */
export function upiLink(request: { upiId: string; payee: string; amount: Money; note: string }): string {
  const { upiId, payee, amount } = request;
  const note = [...request.note].slice(0, NOTE_LENGTH).join('');
  return `upi://pay?pa=${encode(upiId)}&pn=${encode(payee)}&am=${amount}&cu=INR&tn=${encode(note)}`;
}
