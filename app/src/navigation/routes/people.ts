import type { RouteTable } from './routeTable';

export type PeopleParams = {
  Students: undefined;
  StudentForm: { studentId?: string; batchId?: string } | undefined;
  StudentDetail: { studentId: string };
  Enrol: { batchId?: string; studentId?: string };
  PromoteBatch: { batchId: string };
  Tests: { batchId?: string } | undefined;
  Settings: undefined;
  InstituteForm: undefined;
  Tutors: undefined;
};

export const peopleRoutes: RouteTable<PeopleParams> = {};
