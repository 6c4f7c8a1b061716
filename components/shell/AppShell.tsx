import { HankenGrotesk_400Regular } from "@expo-google-fonts/hanken-grotesk/400Regular";
import { HankenGrotesk_600SemiBold } from "@expo-google-fonts/hanken-grotesk/600SemiBold";
import { Newsreader_500Medium } from "@expo-google-fonts/newsreader/500Medium";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren } from "react";
import { AlertsProvider } from "../../lib/alerts/AlertsProvider";
import { useScreenReaderAnnouncement } from "../../lib/announce";
import { useServices } from "../../lib/backend/services";
import { OFFLINE_MESSAGE, useOnline } from "../../lib/device/useOnline";
import { watchDevice } from "../../lib/device/watchDevice";
import { useSession } from "../../lib/session/useSession";
import { ViewerScope } from "../../lib/session/ViewerScope";
import { ToastHost } from "../kit/Toasts";
import { SignInScreen } from "../session/SignInScreen";
import { DataFormatGate } from "./DataFormatGate";
import { PendingLinkOpener, usePendingLink } from "./pendingLink";

void SplashScreen.preventAutoHideAsync();

const FONTS = { HankenGrotesk_400Regular, HankenGrotesk_600SemiBold, Newsreader_500Medium, ...Feather.font };

/** Sign-in stands in place of the routes, not among them, so a link still leads to its record afterwards. */
export function AppShell({ children }: PropsWithChildren) {
  const { liveDb } = useServices();
  const session = useSession();
  const pendingPathRef = usePendingLink(session.stage === "signed-in");
  const [fontsLoaded, fontsFailure] = useFonts(FONTS);
  const ready = session.stage !== "starting" && (fontsLoaded || fontsFailure !== null);

  // Announced here, because every mounted screen has a banner of its own.
  useScreenReaderAnnouncement(useOnline() ? undefined : OFFLINE_MESSAGE);
  useEffect(() => watchDevice(liveDb), [liveDb]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <>
      <StatusBar style="dark" />
      {session.stage === "signed-in" ? (
        <DataFormatGate key={session.viewer.id}>
          <ViewerScope viewer={session.viewer}>
            <ToastHost>
              <AlertsProvider>{children}</AlertsProvider>
            </ToastHost>
            <PendingLinkOpener pathRef={pendingPathRef} />
          </ViewerScope>
        </DataFormatGate>
      ) : (
        <SignInScreen stage={session.stage} />
      )}
    </>
  );
}
