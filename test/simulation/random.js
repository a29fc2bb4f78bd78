import { createHash } from "node:crypto";

/** A pseudo-random generator whose sequence depends only on seed. */
export function createRandom(seed) {
  let counter = 0;
  const drawBytes = () => createHash("sha256").update(`${seed}:${counter++}`).digest();
  const drawInteger = (upperBound) => drawBytes().readUInt32BE() % upperBound;

  return {
    drawInteger,
    drawItem: (items) => items[drawInteger(items.length)],
    drawBoolean: (probability) => drawInteger(1000) < probability * 1000,
    drawUuid: () =>
      drawBytes()
        .toString("hex")
        .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5")
  };
}
