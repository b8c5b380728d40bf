import { expect, it } from 'vitest';
import { instituteOf } from '..';
import { TestInstitute } from '../testing/institute';

const details = { name: 'Apex Academy', city: 'Kota', address: '4 Station Road', phone: '', upiId: '' };

it("stores the institute's details", () => {
  const institute = new TestInstitute('2026-04-15');
  institute.do('institute.update', { ...details, phone: '98765 43210', upiId: ' apex.kota@okhdfcbank ' });
  expect(instituteOf(institute.book)).toMatchObject({
    ...details,
    phone: '+919876543210',
    upiId: 'apex.kota@okhdfcbank',
  });
  institute.do('institute.update', details);
  expect(instituteOf(institute.book)).toMatchObject({ phone: null, upiId: null });
});

it('changes only the messaging settings that are given', () => {
  const institute = new TestInstitute('2026-04-15');
  const before = instituteOf(institute.book);
  institute.do('institute.setMessaging', { remindDaysAfter: [7, 3, 7], alertLate: false });
  expect(instituteOf(institute.book)).toEqual({ ...before, remindDaysAfter: [3, 7], alertLate: false });
});

it.each([
  ['institute.update', { ...details, name: 'A' }, 'instituteNameShort', 'name'],
  ['institute.update', { ...details, name: 'A'.repeat(81) }, 'nameTooLong', 'name'],
  ['institute.update', { ...details, upiId: 'apex' }, 'upiInvalid', 'upiId'],
  ['institute.update', { ...details, upiId: 'apex@ybl&am=1' }, 'upiInvalid', 'upiId'],
  ['institute.setMessaging', { reminderHour: 24 }, 'hourInvalid', 'reminderHour'],
  ['institute.setMessaging', { remindDaysBefore: [61] }, 'reminderDaysInvalid', 'remindDaysBefore'],
])('%s refuses %j', (type, payload, code, field) => {
  expect(new TestInstitute('2026-04-15').try(type, payload).problem).toEqual({ code, field });
});
