import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import BottomSheet from "../../components/common/BottomSheet";
import Button from "../../components/common/Button";
import Dialog from "../../components/common/Dialog";
import AppProviders from "../../components/layout/AppProviders";
import { durations } from "../../constants/theme";
import { ServicesProvider } from "../../contexts/ServicesContext";
import { SessionProvider } from "../../contexts/SessionContext";
import { useToast } from "../../contexts/ToastContext";
import { createPhone } from "../support/phone";
import { pressControl } from "../support/pressControl";
import { advanceTime } from "../support/renderRoute";

function OverlayExample({ Overlay, onHidden }) {
  const [isVisible, setIsVisible] = useState(false);
  const { showToast } = useToast();

  return (
    <>
      <Button label="ひらく" onPress={() => setIsVisible(true)} />
      <Overlay
        isVisible={isVisible}
        title="確認"
        onClose={() => setIsVisible(false)}
        onHidden={onHidden}
      >
        <Button label="知らせる" onPress={() => showToast("写真は4枚までです")} />
      </Overlay>
    </>
  );
}

async function openOverlay(Overlay, onHidden) {
  const { services } = await createPhone();
  const Route = () => (
    <ServicesProvider services={services}>
      <SessionProvider>
        <AppProviders>
          <OverlayExample Overlay={Overlay} onHidden={onHidden} />
        </AppProviders>
      </SessionProvider>
    </ServicesProvider>
  );
  renderRouter({ index: Route });
  await advanceTime();
  await pressControl("ひらく");
  await advanceTime(durations.sheet);
}

describe.each([
  ["BottomSheet", BottomSheet],
  ["Dialog", Dialog]
])("%s", (_, Overlay) => {
  test("hides the screen behind it from screen readers", async () => {
    await openOverlay(Overlay);

    expect(screen.getByRole("button")).toHaveTextContent("知らせる");
  });

  test("calls onHidden once the escape gesture has closed it", async () => {
    const onHidden = jest.fn();
    await openOverlay(Overlay, onHidden);

    fireEvent(screen.getByLabelText("確認"), "accessibilityEscape");
    await advanceTime(2 * durations.sheet);

    expect(onHidden).toHaveBeenCalledTimes(1);
    expect(screen.getByRole("button")).toHaveTextContent("ひらく");
  });
});

describe("toast", () => {
  test("is shown and announced above an overlay", async () => {
    await openOverlay(Dialog);

    await pressControl("知らせる");

    expect(screen.getByRole("alert")).toHaveTextContent("写真は4枚までです");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("写真は4枚までです");
  });

  test("disappears by itself", async () => {
    await openOverlay(Dialog);
    await pressControl("知らせる");

    await advanceTime(durations.toastVisible);

    expect(screen.queryByRole("alert")).toBeNull();
  });
});
