import { buildPickedPhoto } from "../../fakes/photoPicker";
import {
  changeOnAnotherPhone,
  COORDINATES,
  listServerEntries,
  pickPhotos,
  typeText
} from "../../support/compose";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRoute } from "../../support/renderRoute";

const GEOCODER_DELAY_MS = 5000;

async function pickLocatedPhoto(url) {
  const findPlaceName = () =>
    new Promise((resolve) => setTimeout(resolve, GEOCODER_DELAY_MS, "江の島"));
  const app = await renderRoute(url, { services: { geocoder: { findPlaceName } } });
  await pickPhotos(app.services, [
    buildPickedPhoto({ localDateTime: "2026-08-15T19:30:00", coordinates: COORDINATES })
  ]);
  return app;
}

test.each([
  ["/compose", "保存"],
  ["/photo-import", "1日分をのこす"]
])("a place that arrives after saving on %s is added to the entry", async (url, saveLabel) => {
  const { api } = await pickLocatedPhoto(url);
  await pressControl(saveLabel);

  await advanceTime(GEOCODER_DELAY_MS);

  expect(listServerEntries(api)).toMatchObject([{ placeName: "江の島" }]);
});

test("a late place does not fill a place that the user cleared", async () => {
  const { api } = await pickLocatedPhoto("/compose");
  await pressControl("場所を追加");
  await typeText("場所の名前", "自宅");
  await pressControl("場所を消す");
  await pressControl("完了");
  await pressControl("保存");

  await advanceTime(GEOCODER_DELAY_MS);

  expect(listServerEntries(api)).toMatchObject([{ placeName: null }]);
});

test.each([{ placeName: "自宅" }, { deletedAt: "2026-08-16T00:00:00.000Z" }])(
  "a late place does not undo the change %j made after saving",
  async (changes) => {
    const app = await pickLocatedPhoto("/compose");
    await pressControl("保存");
    const [{ id }] = listServerEntries(app.api);
    await changeOnAnotherPhone(app, { id, ...changes });

    await advanceTime(GEOCODER_DELAY_MS);

    expect(listServerEntries(app.api)).toMatchObject([changes]);
  }
);
