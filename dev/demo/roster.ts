import { range } from 'es-toolkit';

const words = (text: string) => text.trim().split(/\s+/);

/** Between them they meet on every day of the week, and so do the tutor's three. */
export const BATCHES = [
  {
    name: 'Physics XI',
    subject: 'Physics',
    weekdays: [1, 3, 5],
    startTime: '17:00',
    endTime: '18:00',
    monthlyFee: 2000,
    tutored: true,
    topics: [
      'Units and measurement',
      'Motion in a plane',
      'Laws of motion',
      'Work and energy',
      'Gravitation',
    ],
  },
  {
    name: 'Chemistry XI',
    subject: 'Chemistry',
    weekdays: [2, 4, 6],
    startTime: '17:30',
    endTime: '18:30',
    monthlyFee: 2000,
    tutored: false,
    topics: ['Mole concept', 'Atomic structure', 'Periodic table', 'Chemical bonding', 'Equilibrium'],
  },
  {
    name: 'Maths X',
    subject: 'Mathematics',
    weekdays: [1, 3, 5],
    startTime: '16:00',
    endTime: '17:00',
    monthlyFee: 1500,
    tutored: false,
    topics: ['Real numbers', 'Polynomials', 'Quadratic equations', 'Triangles', 'Trigonometry'],
  },
  {
    name: 'Science X',
    subject: 'Science',
    weekdays: [2, 4],
    startTime: '16:00',
    endTime: '17:15',
    monthlyFee: 1200,
    tutored: true,
    topics: ['Chemical reactions', 'Acids and bases', 'Life processes', 'Light', 'Electricity'],
  },
  {
    name: 'JEE Weekend',
    subject: 'Physics and Maths',
    weekdays: [0, 6],
    startTime: '09:00',
    endTime: '12:00',
    monthlyFee: 3500,
    tutored: true,
    topics: ['Vectors', 'Kinematics', 'Sequences', 'Friction', 'Straight lines'],
  },
  {
    name: 'English VIII',
    subject: 'English',
    weekdays: [0, 3],
    startTime: '15:00',
    endTime: '16:00',
    monthlyFee: 800,
    tutored: false,
    topics: ['Tenses', 'Letter writing', 'Reported speech', 'Comprehension', 'Essay writing'],
  },
];

const GIVEN_NAMES = words(`Aarav Ananya Ishaan Diya Kabir Saanvi Vihaan Myra Rohan Tanvi Aditya Kavya Pranav
  Riya Siddharth Nandini Yash Shreya Omkar Pooja Tejas Aditi Nikhil Sneha Varun Isha Dhruv Gauri Atharva`);
const SURNAMES = words(`Sharma Patil Iyer Deshmukh Gupta Reddy Joshi Nair Verma Pawar Mehta Banerjee Jadhav
  Rao Agarwal Shinde Menon Chauhan Bhosale Das Mishra Gokhale Yadav`);
const PARENT_NAMES = words(
  'Rajesh Sunita Anil Kavita Suresh Anjali Manoj Deepa Vijay Rekha Sanjay Madhuri Prakash',
);

const NAMED_FAMILIES = [
  { parentName: 'Farhan Qureshi', children: ['Zoya Qureshi', 'Ayaan Qureshi'] },
  { parentName: 'सुनीता त्रिपाठी', children: ['अंजलि त्रिपाठी'] },
  { parentName: 'Gurpreet Singh Gill', children: ['Harleen Kaur Gill'] },
  { parentName: "Maria D'Souza", children: ["Neil D'Souza"] },
  { parentName: 'रमेश कुशवाहा', children: ['अर्जुन कुशवाहा', 'प्रिया कुशवाहा'] },
  { parentName: 'Srinivasan Venkataraghavan', children: ['Lakshmi Priyadarshini Venkataraghavan'] },
];

export const cycle = <Item>(items: readonly Item[], index: number): Item =>
  items[index % items.length] as Item;

const madeUpFamily = (index: number) => ({
  parentName: `${cycle(PARENT_NAMES, index)} ${cycle(SURNAMES, index)}`,
  children: range(index % 12 === 0 ? 2 : 1).map(
    (child) => `${cycle(GIVEN_NAMES, index + child * 7)} ${cycle(SURNAMES, index)}`,
  ),
});

/** What a student takes, as positions in BATCHES. */
const COURSES = [[0, 1], [2, 3], [5], [0, 1, 4], [2], [2, 3], [0], [4], [3], [5], [1]];

// India keeps no numbers aside for fiction, so these are only as plainly made up as the format allows.
const madeUpPhone = (serial: number) => String(6_000_000_000 + serial);

export const INSTITUTE = {
  name: 'Pragati Classes',
  city: 'Pune',
  address: '14 Vidya Path, Kothrud',
  phone: madeUpPhone(0),
  upiId: 'pragati.classes@example',
};

export const STUDENTS = [...range(48).map(madeUpFamily), ...NAMED_FAMILIES]
  .flatMap(({ parentName, children }, family) =>
    children.map((name) => ({
      name,
      parentName,
      parentPhone: madeUpPhone(family + 1),
      parentEmail: family % 4 === 1 ? `parent${family + 1}@example.com` : null,
      channel: family % 20 === 1 ? ('both' as const) : ('whatsapp' as const),
    })),
  )
  .map((details, index) => ({
    details: { ...details, phone: index % 11 === 3 ? madeUpPhone(100 + index) : null },
    courses: cycle(COURSES, index),
    /** Counted from the institute's first day. */
    joinsOnDay: index % 9 === 5 ? 20 + index : 0,
    leavesOnDay: index === 28 ? 80 : null,
    /** The day of the month on which the family usually pays. */
    paysOn: 1 + ((index * 5) % 13),
    /** A few families have paid nothing for this many days. */
    daysBehind: index % 10 === 8 ? 25 + index : 0,
    absenceRate: index % 13 === 2 ? 0.3 : 0.06,
    ability: 0.45 + ((index * 7) % 10) * 0.05,
  }));
