export { DepartmentsScreen as default } from "../../components/admin/DepartmentsScreen";
