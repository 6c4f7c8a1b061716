import { Linking } from "react-native";
import { announce } from "./announce";

export const openLink = (url: string) =>
  void Linking.openURL(url).catch(() => announce("Could not open the link", "error"));
