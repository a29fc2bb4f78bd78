import { fireEvent, screen } from "expo-router/testing-library";
import { advanceTime } from "./renderRoute";

/** Presses the control with that accessible name and role, and renders the result. */
export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
