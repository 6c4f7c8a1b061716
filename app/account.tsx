export { AccountScreen as default } from "../components/session/AccountScreen";
