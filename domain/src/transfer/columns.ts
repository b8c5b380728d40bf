import { minBy } from 'es-toolkit';

export const MONEY_ROLES = ['fee', 'oldDues', 'paid', 'monthDue', 'laterDues', 'batchFee'] as const;

/** What a column can hold. Those after `paid` are rarely in anything but our own export. */
export const COLUMN_ROLES = [
  'name',
  'lastName',
  'parentName',
  'parentPhone',
  'phone',
  'parentEmail',
  'batch',
  'joinDate',
  ...MONEY_ROLES,
  'billedThrough',
  'channel',
  'status',
  'subject',
  'weekdays',
  'times',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const isMoneyRole = (role: ColumnRole): boolean => MONEY_ROLES.some((it) => it === role);

const STUDENT = '(student|child|pupil|candidate|छात्र|छात्रा|विद्यार्थी)s?';
const PARENT =
  '(father|parent|guardian|papa|mother|f|पिता|अभिभावक|माता)s?( (father|guardian|mother|husband)s?)?';
const PHONE_WORD = '(phone|ph|mobile|mob|contact|whatsapp|whats app|cell|tel|telephone|मोबाइल|फोन|संपर्क)';
const NUMBER = '(no|nos|num|number|नंबर|नं)';
const PHONE = `(${PHONE_WORD}( ${PHONE_WORD})?( ${NUMBER})?( \\d)?)`;
const NAME = '(name|नाम)';
const FEE = '(fees?|फीस|शुल्क)';
const DATE = '(date|dt|on|तिथि|तारीख|दिनांक)';
const JOIN =
  '(join|joining|joined|adm|admn|admission|admitted|enrol+ment|enrol+ed|start|reg|registration|प्रवेश|दाखिला)';
const OWED = '(dues?|bal|balance|pending|outstanding|बकाया)';

/** Where two columns could take a role, the one that matches earlier in this list has the better claim. */
const HEADINGS = (
  [
    ['name', `(${STUDENT} )?(full )?${NAME}( ${STUDENT})?`],
    ['name', `(${STUDENT} )?(first|given) ?name`],
    ['name', STUDENT],
    ['lastName', `(${STUDENT} )?(middle|last|family|sur) ?name|उपनाम`],
    ['parentName', `${PARENT}( ${NAME})?|${NAME} ${PARENT}`],
    ['parentPhone', `${PARENT} (${PHONE}|${NUMBER})|${PHONE} ${PARENT}`],
    ['phone', `${STUDENT} ${PHONE}|${PHONE} ${STUDENT}`],
    ['anyPhone', PHONE],
    ['parentEmail', `${PARENT} e? ?mail( id| address)?`],
    ['parentEmail', 'e? ?mail( id| address)?|ईमेल'],
    ['batch', '(class )?batch( name)?|batch class|बैच'],
    ['batch', '(class|std|standard|grade|course|group|कक्षा)( name)?'],
    ['subject', 'subjects?|विषय'],
    ['joinDate', `${JOIN} ${DATE}|${DATE} ${JOIN}|joined|joining|d ?o ?[ja]`],
    ['fee', `(monthly|tuition|own|मासिक) ${FEE}|${FEE} (per month|month|monthly|p ?m)`],
    ['fee', `${FEE}( amount)?`],
    ['oldDues', `(old|prev|previous|opening|past|back|पिछला|पुराना) (${FEE} )?${OWED}|arrears?|${OWED} b f`],
    ['paid', `(${FEE} )?(paid|received) this month|this months? (paid|received)`],
    ['monthDue', 'billed this month'],
    ['laterDues', 'later dues'],
    ['batchFee', 'batch fee'],
    ['billedThrough', 'billed through'],
    ['channel', '(preferred )?channel'],
    ['status', `(${STUDENT} )?status`],
    ['weekdays', '(batch|class) days|weekdays'],
    ['times', '(batch |class )?(times?|timings?)'],
  ] as const
).map(([role, pattern], rank) => ({ role, rank, pattern: new RegExp(`^(${pattern})$`) }));

/** "Father's Name", "fatherName" and "NAME OF THE FATHER" come down to the same few words. */
const wordsOf = (heading: string): string =>
  heading
    .normalize('NFD')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/['’`\u093c]/g, '')
    .replace(/\d+/g, ' $& ')
    .split(/[^a-z\d\u0900-\u0963]+/)
    .filter((word) => word && !/^(of|the|in|rs|inr|का|की)$/.test(word))
    .join(' ');

function claimOf(heading: string) {
  const words = wordsOf(heading);
  return HEADINGS.find(({ pattern }) => pattern.test(words));
}

export const countHeadings = (row: readonly string[]): number => row.filter(claimOf).length;

/** "Balance" may or may not include this month, and "Paid" may be for the year, so the owner must say. */
export const mayBeMoney = (heading: string): boolean =>
  new RegExp(`(^| )(${OWED}|${FEE}|paid|received|amount|जमा)( |$)`).test(wordsOf(heading)) &&
  !/date/i.test(heading);

/** Several columns may share a role such as the parent's phone: the first that is filled is used. */
const SHARED_ROLES: ColumnRole[] = ['lastName', 'parentName', 'parentPhone'];

export function recogniseColumns(header: readonly string[]): (ColumnRole | null)[] {
  const claims = header.map(claimOf);
  const claimed = (role: string) => claims.some((claim) => claim?.role === role);
  const settled = claims.map((claim) => {
    if (!claim) return null;
    let role = claim.role;
    // The number that an institute keeps is the family's, unless it also keeps one that says so.
    if (role === 'anyPhone') role = claimed('parentPhone') ? 'phone' : 'parentPhone';
    else if (role === 'phone' && !claimed('parentPhone') && !claimed('anyPhone')) role = 'parentPhone';
    return { role, rank: claim.rank };
  });
  return settled.map((claim) => {
    if (!claim || SHARED_ROLES.includes(claim.role)) return claim?.role ?? null;
    const rivals = settled.filter((other) => other?.role === claim.role);
    if (minBy(rivals, (rival) => rival?.rank ?? 0) !== claim) return null;
    const tied = rivals.some((rival) => rival !== claim && rival?.rank === claim.rank);
    return tied && isMoneyRole(claim.role) ? null : claim.role;
  });
}
