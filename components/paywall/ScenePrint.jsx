import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import PhotoFrame from "../photo/PhotoFrame";

export default function ScenePrint({ source, ...frameProps }) {
  return (
    <PhotoFrame {...frameProps}>
      <Image source={source} style={StyleSheet.absoluteFill} />
    </PhotoFrame>
  );
}
