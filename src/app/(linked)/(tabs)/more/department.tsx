export { DepartmentScreen as default } from '@/components/department/DepartmentScreen';
