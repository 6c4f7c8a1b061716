import { Image } from "react-native";
import seal from "../../assets/seal.png";

/** The mark of an approval. It is decorative, so the text beside it must say who approved. */
export function Seal({ size }: { size: number }) {
  return <Image source={seal} alt="" style={{ width: size, height: size }} />;
}
