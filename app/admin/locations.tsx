export { LocationsScreen as default } from "../../components/admin/LocationsScreen";
