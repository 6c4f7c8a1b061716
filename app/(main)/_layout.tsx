import { Tabs } from "expo-router/js-tabs";
import { BottomBar } from "../../components/shell/BottomBar";
import { usePrefetchForms } from "../../lib/reading/usePrefetchForms";

export default function MainLayout() {
  usePrefetchForms();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomBar {...props} />} />;
}
