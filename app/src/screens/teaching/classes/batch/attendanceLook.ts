export { attendanceTone, percentText } from '../../../../components/reports/percent';
