export { UpdatesScreen as default } from "../components/home/UpdatesScreen";
