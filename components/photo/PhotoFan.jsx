import { StyleSheet, useWindowDimensions, View } from "react-native";
import PhotoFrame from "./PhotoFrame";

const DESIGN_WIDTH = 390;
const CENTER = { width: 134, height: 168, rotation: 2, offset: 0, zIndex: 1 };
const LEFT = { width: 104, height: 126, rotation: -9, offset: -112, zIndex: 0 };
const RIGHT = { ...LEFT, rotation: 9, offset: 112 };
const LAYOUTS_BY_PRINT_COUNT = {
  1: [CENTER],
  2: [
    { ...CENTER, rotation: 4, offset: 52 },
    { ...LEFT, offset: -66 }
  ],
  3: [CENTER, LEFT, RIGHT]
};

/**
 * One to three overlapping prints. prints lists `{ key, caption, picture }` in the order center,
 * left, right, where picture is a PhotoFrame's child.
 */
export default function PhotoFan({ prints }) {
  const scale = Math.min(useWindowDimensions().width / DESIGN_WIDTH, 1);

  return (
    <View style={[styles.fan, { height: CENTER.height * scale + 56 }]}>
      {prints.map(({ key, caption, picture }, index) => {
        const { width, height, rotation, offset, zIndex } =
          LAYOUTS_BY_PRINT_COUNT[prints.length][index];

        return (
          <View
            key={key}
            style={[styles.print, { zIndex, transform: [{ translateX: offset * scale }] }]}
          >
            <PhotoFrame
              width={width * scale}
              height={height * scale}
              caption={caption}
              rotation={rotation}
            >
              {picture}
            </PhotoFrame>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  print: { position: "absolute" }
});
