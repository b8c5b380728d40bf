import { DeleteInstituteScreen } from '../../screens/owner/settings/DeleteInstituteScreen';
import { InstituteFormScreen } from '../../screens/owner/settings/InstituteFormScreen';
import { TutorsScreen } from '../../screens/owner/settings/TutorsScreen';
import { EnrolScreen } from '../../screens/owner/students/EnrolScreen';
import { PromoteBatchScreen } from '../../screens/owner/students/PromoteBatchScreen';
import { StudentFormScreen } from '../../screens/owner/students/StudentFormScreen';
import { MarksScreen } from '../../screens/teaching/assessments/MarksScreen';
import { TestFormScreen } from '../../screens/teaching/assessments/TestFormScreen';
import { TestsScreen } from '../../screens/teaching/assessments/TestsScreen';
import { PrivacyScreen } from '../../screens/teaching/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/teaching/settings/SettingsScreen';
import { StudentDetailScreen } from '../../screens/teaching/students/StudentDetailScreen';
import { StudentsScreen } from '../../screens/teaching/students/StudentsScreen';
import type { RouteTable } from './routeTable';

export type PeopleParams = {
  Students: undefined;
  StudentForm: { studentId?: string; batchId?: string } | undefined;
  StudentDetail: { studentId: string };
  Enrol: { batchId?: string; studentId?: string };
  PromoteBatch: { batchId: string };
  Tests: { batchId?: string } | undefined;
  TestForm: { testId?: string; batchId?: string } | undefined;
  Marks: { testId: string };
  Settings: undefined;
  InstituteForm: undefined;
  Tutors: undefined;
  Privacy: undefined;
  DeleteInstitute: undefined;
};

export const peopleRoutes: RouteTable<PeopleParams> = {
  Students: { screen: StudentsScreen, path: 'students', access: 'teaching', tab: true },
  StudentForm: { screen: StudentFormScreen, path: 'student-form', access: 'owner' },
  StudentDetail: { screen: StudentDetailScreen, path: 'students/:studentId', access: 'teaching' },
  Enrol: { screen: EnrolScreen, path: 'enrol', access: 'owner' },
  PromoteBatch: { screen: PromoteBatchScreen, path: 'promote/:batchId', access: 'owner' },
  Tests: { screen: TestsScreen, path: 'tests', access: 'teaching' },
  TestForm: { screen: TestFormScreen, path: 'test-form', access: 'teaching' },
  Marks: { screen: MarksScreen, path: 'tests/:testId', access: 'teaching' },
  Settings: { screen: SettingsScreen, path: 'settings', access: 'teaching' },
  InstituteForm: { screen: InstituteFormScreen, path: 'settings/institute', access: 'owner' },
  Tutors: { screen: TutorsScreen, path: 'settings/tutors', access: 'owner' },
  Privacy: { screen: PrivacyScreen, path: 'settings/privacy', access: 'teaching' },
  DeleteInstitute: { screen: DeleteInstituteScreen, path: 'settings/delete-institute', access: 'owner' },
};
