import { Tabs } from "expo-router/js-tabs";
import { BottomBar } from "../../components/shell/BottomBar";

export default function MainLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomBar {...props} />} />;
}
