import { expect, it } from 'vitest';
import { DEFAULT_TEMPLATES, fillTemplate, LANGUAGES, TEMPLATE_IDS, templateProblem } from '..';
import { TestDesk } from './testDesk';

it('fills in one pass, so what was typed arrives as typed', () => {
  const typed = "R&D #1 {amount} $& $' 🎉\n\n{due}";
  expect(fillTemplate('{student} owes {amount}', { student: typed, amount: '₹5' })).toBe(`${typed} owes ₹5`);
});

it('leaves out a line that has nothing to say', () => {
  expect(fillTemplate('Hello\n\nPay to {upi}\n{student}{due}', { student: 'Tara' })).toBe('Hello\n\nTara');
});

it.each(LANGUAGES)('has defaults in %s that it would accept', (language) => {
  for (const id of TEMPLATE_IDS) expect(templateProblem(id, DEFAULT_TEMPLATES[language][id])).toBeNull();
});

it.each(['{name}', '{amount}', '{ student }', '{constructor}', '{}'])('refuses %s in an alert', (name) => {
  expect(new TestDesk().try('template.save', { id: 'absent', text: `Hello ${name}` }).problem).toEqual({
    code: 'placeholderUnknown',
    field: 'text',
    values: { name },
  });
});

it('refuses homework without its body', () => {
  expect(templateProblem('homework', '{title}')).toMatchObject({ code: 'placeholderNeeded' });
});

it("rewrites a waiting message from a new template, and from the institute's language by default", () => {
  const desk = new TestDesk();
  desk.mark('late');
  desk.do('template.save', { id: 'late', text: '{student} was late.' });
  expect(desk.texts).toEqual(['Ishaan Verma was late.']);
  desk.do('template.save', { id: 'late', text: DEFAULT_TEMPLATES.en.late });
  desk.do('institute.setMessaging', { language: 'hi' });
  expect(desk.texts).toEqual([
    'सोमवार, 1 जून को Physics XI की कक्षा में Ishaan Verma को आने में देर हुई।\n– Sunrise Classes',
  ]);
});
