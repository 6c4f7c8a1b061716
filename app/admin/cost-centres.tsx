export { CostCentresScreen as default } from "../../components/admin/CostCentresScreen";
