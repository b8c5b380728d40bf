import {
  amountInWords,
  dayOf,
  formatDay,
  formatMoney,
  NO_MONEY,
  receiptLines,
  type Language,
  type Payment,
} from '@takhti/domain';
import { dueName, receiptName } from '../components/fees/names';
import { i18n } from '../locales';
import { html, type Html } from './html';
import { letterhead, type Page } from './page';

export interface ReceiptFacts {
  payment: Payment;
  /** The name of whoever took the money. */
  collector: string;
  language: Language;
}

const CSS = `
  main { padding: 0 1pt; }
  .receipt { position: relative; display: flex; flex-direction: column; gap: 1.1em; padding: 1.6em; border: 1pt solid black; border-radius: 1em; }
  @media print { .single { font-size: 13pt; } }
  .two-up { display: flex; gap: 5mm; padding-top: 1em; font-size: 8pt; }
  .two-up .receipt { flex: 1; min-width: 0; gap: .8em; padding: 1.6em 1.3em 1.2em; }
  .copy { position: absolute; top: -.85em; left: 1.6em; padding: 0 .8em; background: white; border: 1pt solid black; border-radius: 1em; }
  .line { display: flex; justify-content: space-between; align-items: center; gap: 1em; }
  .facts { display: grid; grid-template-columns: 1fr 1fr; gap: .6em 1em; }
  .large { font-size: 1.25em; font-weight: 700; }
  .paid { font-size: 1.9em; line-height: 1.2; }
  .box { padding: .6em .9em; border: 1pt solid black; border-radius: .6em; }
  .void { border-width: 2.5pt; text-align: center; }
  .void b { display: block; font-size: 1.8em; text-transform: uppercase; }
  .void ~ div .paid { text-decoration: line-through; }
  footer.line { margin-top: auto; padding-top: 1.8em; align-items: flex-end; }
  .signature { flex: none; width: 11em; padding-top: .2em; border-top: .75pt solid black; text-align: center; }
`;

function receipt({ payment, collector, language }: ReceiptFacts, copy?: 'office' | 'parent'): Html {
  const t = i18n.getFixedT(language, 'fees');
  const { heading, voided } = payment;
  const fact = (label: string, value: string) =>
    !!value && html`<p><span class="capital">${label}</span><br /><b>${value}</b></p>`;

  return html`<section class="receipt">
    ${copy && html`<span class="copy capital">${t(`receipt.copy.${copy}`)}</span>`}
    ${letterhead(heading.institute, heading.contact)}
    <div class="line">
      <p>
        <span class="capital">${t('receipt.feeReceipt')}</span><br />
        <span class="large">${receiptName(payment, language)}</span>
      </p>
      <div class="figure">${fact(t('date'), formatDay(payment.date, language))}</div>
    </div>
    ${
      voided &&
      html`<p class="box void">
        <b>${t('receipt.void')}</b>${formatDay(dayOf(voided.at), language)} · ${voided.reason}
      </p>`
    }
    <div class="facts">
      ${fact(t('student'), heading.student)} ${fact(t('receipt.parent'), heading.parent)}
      ${fact(t('payment.mode'), t(`modes.${payment.mode}`))}
      ${fact(t('payment.reference'), payment.reference)}
    </div>
    <table>
      <thead>
        <tr>
          <th>${t('receipt.towards')}</th>
          <th class="figure">${t('receipt.remains')}</th>
          <th class="figure">${t('status.paid')}</th>
        </tr>
      </thead>
      <tbody>
        ${receiptLines(payment.allocations).map(
          ({ amount, remaining, ...due }) =>
            html`<tr>
              <td>${dueName(due, language)}</td>
              <td class="figure muted">
                ${remaining === NO_MONEY ? t('payment.cleared') : formatMoney(remaining)}
              </td>
              <td class="figure">${formatMoney(amount)}</td>
            </tr>`,
        )}
      </tbody>
    </table>
    <div>
      <p class="line">
        <span class="large">${t('receipt.amountPaid')}</span>
        <b class="figure paid">${formatMoney(payment.amount)}</b>
      </p>
      <p class="muted">${amountInWords(payment.amount, language)}</p>
    </div>
    <p class="line box">
      ${t('receipt.balanceAfter')}
      <b class="figure"
        >${payment.balanceAfter === NO_MONEY ? t('nothingDue') : formatMoney(payment.balanceAfter)}</b
      >
    </p>
    <footer class="line muted">
      <span>${!!collector && t('receipt.takenBy', { name: collector })}</span>
      <span class="signature">${t('receipt.signature')}</span>
    </footer>
  </section>`;
}

/** One large copy reads well on a phone. Two side by side, for the office and the parent, fill half a sheet. */
export function receiptPage(facts: ReceiptFacts, layout: 'single' | 'two-up'): Page {
  const { payment, language } = facts;
  const title = i18n.t('fees:receipt.title', { lng: language });
  const copies = layout === 'single' ? receipt(facts) : [receipt(facts, 'office'), receipt(facts, 'parent')];
  return {
    name: `${title} ${payment.receiptNo ?? payment.date} ${payment.heading.student}`,
    language,
    css: CSS,
    body: html`<main class="${layout}">${copies}</main>`,
  };
}
